import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** The constraints of one text input, shared by its form field and its service. */
export interface TextRule {
  /** Identifies the input in error messages for programmers. */
  fieldName: string;
  maxGraphemeCount: number;
  isOptional?: boolean;
  isMultiline?: boolean;
}

type TextViolation = 'blank' | 'tooLong';

export interface ParsedText {
  /** The input as it is stored: trimmed, and without control characters. */
  value: string;
  graphemeCount: number;
  violation: TextViolation | null;
}

const LINE_BREAKS_AND_TABS = /[\t-\r\u0085\u2028\u2029]+/g;
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f]/g;
const INVISIBLE_TEXT = /^[\s\u200b-\u200f\u2060]*$/;

export function replaceLineBreaks(text: string): string {
  return text.replace(LINE_BREAKS_AND_TABS, ' ');
}

export function parseText(input: string, rule: TextRule): ParsedText {
  const text = (rule.isMultiline ? input : replaceLineBreaks(input)).replace(
    CONTROL_CHARACTERS,
    '',
  );
  if (INVISIBLE_TEXT.test(text)) {
    return { value: '', graphemeCount: 0, violation: rule.isOptional ? null : 'blank' };
  }
  const value = text.trim();
  const graphemeCount = countGraphemes(value);
  return {
    value,
    graphemeCount,
    violation: graphemeCount > rule.maxGraphemeCount ? 'tooLong' : null,
  };
}

/** Returns the value to store, or throws. The error never quotes `input`, which is private. */
export function requireValidText(input: string, rule: TextRule): string {
  const { value, graphemeCount, violation } = parseText(input, rule);
  if (violation) {
    throw new RangeError(
      `${rule.fieldName} has ${graphemeCount} graphemes; expected 1 to ${rule.maxGraphemeCount}`,
    );
  }
  return value;
}

/** Returns the parsed value of `input`, cut to `rule.maxGraphemeCount`. */
export function truncateText(input: string, rule: TextRule): string {
  const graphemes = collectGraphemes(parseText(input, rule).value);
  return graphemes.slice(0, rule.maxGraphemeCount).join('').trimEnd();
}
