import {
  findTextError,
  measureText,
  MEMO_RULE,
  NAME_RULE,
  normalizeText,
  toComparisonKey,
} from '@buzzerlog/common/text';
import fc from 'fast-check';
import { assertProperty } from './support/assertProperty';

const textArbitrary = fc.string({ unit: 'grapheme' });

test('normalizeText composes decomposed Hangul', () => {
  expect(normalizeText('떡볶이'.normalize('NFD'))).toBe('떡볶이');
});

test('normalizeText trims surrounding whitespace', () => {
  expect(normalizeText('  Mina Kim\n')).toBe('Mina Kim');
});

test('normalizeText converts CRLF and CR to LF', () => {
  expect(normalizeText('a\r\nb\rc')).toBe('a\nb\nc');
});

test('normalizeText is idempotent', () => {
  assertProperty(textArbitrary.map(normalizeText), (normalizedText) => {
    expect(normalizeText(normalizedText)).toBe(normalizedText);
  });
});

test('measureText counts a surrogate pair as one code point', () => {
  expect(measureText('🏀🏀')).toBe(2);
});

test('measureText gives composed and decomposed text the same length', () => {
  assertProperty(textArbitrary, (text) => {
    expect(measureText(text.normalize('NFD'))).toBe(measureText(text));
  });
});

test('toComparisonKey ignores letter case', () => {
  expect(toComparisonKey('MiNA')).toBe('mina');
});

test.each([
  ['20 syllables', '가'.repeat(20)],
  ['20 emoji', '🏀'.repeat(20)],
  ['an emoji with a zero-width joiner', '👩\u200D👧'],
])('findTextError accepts a name of %s', (description, name) => {
  expect(findTextError(name, NAME_RULE)).toBeNull();
});

test.each([
  ['21 syllables', 'tooLong', '가'.repeat(21)],
  ['only spaces', 'tooShort', '   '],
  ['a line break', 'controlCharacter', 'Mi\nna'],
  ['a null character', 'controlCharacter', 'Mi\0na'],
  ['a bidirectional override', 'controlCharacter', 'Mi\u202Ena'],
  ['an unpaired surrogate', 'controlCharacter', 'Mina\uD83C'],
  ['only a zero-width space', 'invisible', '\u200B'],
  ['only a Hangul filler', 'invisible', '\u3164'],
  ['only a blank Braille pattern', 'invisible', '\u2800'],
])('findTextError reports a name with %s as %s', (description, expectedError, name) => {
  expect(findTextError(name, NAME_RULE)).toBe(expectedError);
});

test.each([
  ['no text', ''],
  ['line breaks', 'Buzzer beater!\r\nWhat a game.'],
  ['200 syllables', '가'.repeat(200)],
])('findTextError accepts a memo with %s', (description, memo) => {
  expect(findTextError(memo, MEMO_RULE)).toBeNull();
});

test('findTextError reports a memo of 201 syllables as tooLong', () => {
  expect(findTextError('가'.repeat(201), MEMO_RULE)).toBe('tooLong');
});
