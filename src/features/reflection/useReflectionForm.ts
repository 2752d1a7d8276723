import { useState } from 'react';

import type { LocalDate } from '@/domain/dates';
import { REFLECTION_NOTE_RULE, REFLECTION_TAGS } from '@/domain/reflection';
import { useTextField } from '@/shared/hooks/useTextField';

import { useReflectionSnapshot } from './queries';

/** Holds the form's inputs, which start from the stored reflection of `date` if one exists. */
export function useReflectionForm(date: LocalDate) {
  const reflection = useReflectionSnapshot(date);
  const initialMood = reflection?.mood ?? null;
  const initialTags = reflection?.tags ?? [];
  const initialText = reflection?.note ?? '';

  const [mood, setMood] = useState(initialMood);
  const [tags, setTags] = useState(initialTags);
  const noteField = useTextField({ rule: REFLECTION_NOTE_RULE, pluralNoun: 'Notes', initialText });
  const hasUnsavedChanges =
    mood !== initialMood ||
    noteField.text !== initialText ||
    REFLECTION_TAGS.some((tag) => tags.includes(tag) !== initialTags.includes(tag));

  return { mood, setMood, tags, setTags, noteField, hasUnsavedChanges };
}
