export const NAME_RULE = { minLength: 1, maxLength: 20 };
export const NICKNAME_RULE = { minLength: 2, maxLength: 12 };
export const SEAT_RULE = { minLength: 0, maxLength: 20 };
export const MEMO_RULE = { minLength: 0, maxLength: 200, isMultiline: true };

// Control characters, unpaired surrogates, line separators and bidirectional overrides.
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u2028-\u202E\u2066-\u2069]/u;
// U+2800 is the blank Braille pattern. The Hangul fillers are default-ignorable code points.
const INVISIBLE_TEXT_PATTERN = /^[\s\p{Default_Ignorable_Code_Point}\u2800]+$/u;

export const normalizeText = (text) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

/** Returns the length of the normalized text in code points. */
export const measureText = (text) => [...normalizeText(text)].length;

/** Returns the key under which texts are equal regardless of letter case. */
export const toComparisonKey = (text) => normalizeText(text).toLowerCase();

/** Returns `controlCharacter`, `invisible`, `tooShort`, `tooLong`, or null if `text` is valid. */
export const findTextError = (text, { minLength, maxLength, isMultiline = false }) => {
  const normalizedText = normalizeText(text);
  const lines = isMultiline ? normalizedText.split('\n') : [normalizedText];
  if (lines.some((line) => CONTROL_CHARACTER_PATTERN.test(line))) {
    return 'controlCharacter';
  }
  if (INVISIBLE_TEXT_PATTERN.test(normalizedText)) {
    return 'invisible';
  }
  const length = measureText(normalizedText);
  if (length < minLength) {
    return 'tooShort';
  }
  return length > maxLength ? 'tooLong' : null;
};
