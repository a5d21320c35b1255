// fast-check arbitraries of malformed input.

import fc from 'fast-check';

// Random generation rarely produces the values that PostgreSQL or a parser treats specially.
const SPECIAL_TEXT = fc.constantFrom(
  '',
  'a\0b',
  'a\ud800',
  '0000-01-01',
  '2027-02-30',
  '9999-12-31',
  '9999-00',
  '24:00',
  'constructor',
  '__proto__',
  '가'.repeat(1000),
);
const SPECIAL_NUMBER = fc.constantFrom(-1, 0.5, 2 ** 15, 2 ** 31, 1e21);
const SYNTAX_CHARACTER = fc.constantFrom(...'",;\t\r\n\\[]{}:-09');

export const ANY_TEXT = fc.oneof(SPECIAL_TEXT, fc.string({ unit: 'binary' }));

export const ANY_VALUE = fc.oneof(
  ANY_TEXT,
  SPECIAL_NUMBER,
  fc.jsonValue(),
  fc.constantFrom(null, undefined),
);

/** Generates copies of the object or array `record` with any value in one field. */
export const replaceField = (record) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(record)), ANY_VALUE)
    .map(([field, value]) => Object.assign(structuredClone(record), { [field]: value }));

/** Generates the bytes of `text` with one range deleted, replaced or inserted, or with no end. */
export const corruptBytes = (text) => {
  const bytes = Buffer.from(text);
  return fc
    .record({
      offset: fc.noBias(fc.nat(bytes.length)),
      deletedCount: fc.constantFrom(0, 1, 2, 10, bytes.length),
      insertion: fc.oneof(SYNTAX_CHARACTER, ANY_TEXT, fc.uint8Array({ maxLength: 4 })),
    })
    .map(({ offset, deletedCount, insertion }) =>
      Buffer.concat([
        bytes.subarray(0, offset),
        Buffer.from(insertion),
        bytes.subarray(offset + deletedCount),
      ]),
    );
};
