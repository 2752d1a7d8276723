import { parseText, requireValidText, truncateText } from './text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const rule = { fieldName: 'name', maxGraphemeCount: 12 };

describe('parseText', () => {
  test('trims surrounding whitespace', () => {
    expect(parseText('\u3000 Mochi\u00a0', rule).value).toBe('Mochi');
  });

  test('replaces line breaks with a space', () => {
    expect(parseText('one\r\ntwo', rule).value).toBe('one two');
  });

  test('keeps line breaks under a multiline rule', () => {
    expect(parseText('one\ntwo', { ...rule, isMultiline: true }).value).toBe('one\ntwo');
  });

  test('removes a NUL character, at which SQLite would cut the text', () => {
    expect(parseText('one\u0000two', rule).value).toBe('onetwo');
  });

  test.each(['', '  \n', '\u200b'])('reports %j as blank', (input) => {
    expect(parseText(input, rule).violation).toBe('blank');
  });

  test('accepts blank input under an optional rule', () => {
    expect(parseText(' ', { ...rule, isOptional: true }).violation).toBeNull();
  });

  test.each(['a', '한', 'e\u0301', FAMILY_EMOJI])('accepts 12 of the grapheme %s', (grapheme) => {
    const value = grapheme.repeat(12);
    expect(parseText(value, rule)).toEqual({ value, graphemeCount: 12, violation: null });
  });

  test('reports 13 graphemes as too long', () => {
    expect(parseText('a'.repeat(13), rule).violation).toBe('tooLong');
  });
});

test('requireValidText throws without quoting the input', () => {
  expect(() => requireValidText('a private sentence', rule)).toThrow(
    new RangeError('name has 18 graphemes; expected 1 to 12'),
  );
});

test('truncateText cuts at a grapheme boundary', () => {
  expect(truncateText(FAMILY_EMOJI.repeat(13), rule)).toBe(FAMILY_EMOJI.repeat(12));
});
