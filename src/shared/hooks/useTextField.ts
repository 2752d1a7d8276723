import { useState } from 'react';

import { parseText, replaceLineBreaks, type TextRule } from '@/domain/text';

export interface TextFieldOptions {
  rule: TextRule;
  initialText?: string;
  /** Starts the too-long message, such as "Names". */
  pluralNoun: string;
  /** Shown after a blank submission. */
  blankMessage?: string;
}

export interface TextFieldState {
  rule: TextRule;
  text: string;
  graphemeCount: number;
  errorMessage: string | undefined;
  setText: (text: string) => void;
  /** Returns the value to store, or shows the error message and returns null. */
  validateText: () => string | null;
}

/** Holds the state of a `TextField`. Text over the limit is kept and reported, never cut. */
export function useTextField({
  rule,
  initialText = '',
  pluralNoun,
  blankMessage,
}: TextFieldOptions): TextFieldState {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value, graphemeCount, violation } = parseText(text, rule);
  const errorMessages = {
    tooLong: `${pluralNoun} can be up to ${rule.maxGraphemeCount} characters.`,
    blank: isSubmitted ? blankMessage : undefined,
  };

  return {
    rule,
    text,
    graphemeCount,
    errorMessage: violation ? errorMessages[violation] : undefined,
    setText: (nextText) => {
      setText(rule.isMultiline ? nextText : replaceLineBreaks(nextText));
      setIsSubmitted(false);
    },
    validateText: () => {
      setIsSubmitted(true);
      return violation ? null : value;
    },
  };
}
