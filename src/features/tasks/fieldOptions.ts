import { STEP_TITLE_RULE } from '@/domain/steps';
import { TASK_TITLE_RULE } from '@/domain/tasks';
import type { TextFieldOptions } from '@/shared/hooks/useTextField';

export const TASK_TITLE_FIELD: TextFieldOptions = {
  rule: TASK_TITLE_RULE,
  pluralNoun: 'Tasks',
  blankMessage: 'Write a few words first.',
};

export const STEP_TITLE_FIELD: TextFieldOptions = {
  rule: STEP_TITLE_RULE,
  pluralNoun: 'Steps',
  blankMessage: 'Write a few words first.',
};
