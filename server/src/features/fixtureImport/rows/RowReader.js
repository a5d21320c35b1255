import { toKstDateTime } from '@buzzerlog/common/kstDate';
import { findTextError, normalizeText } from '@buzzerlog/common/text';
import { createFieldError } from '../ImportError.js';
import { splitDateTime } from './dateParsing.js';
import { toFieldKey } from './fieldNames.js';

const TEXT_RULE = { minLength: 1, maxLength: 100 };
// How spreadsheets, R and database exports write a null cell.
const NULL_TEXT_PATTERN = /^(|-|#?n\/a|na|nan|null|none|\\N)$/i;
// A spreadsheet's number format writes 1400 as 1,400, 1400.00 or 1.400E+03.
const FORMATTED_INTEGER_PATTERN = /^(\d+|\d{1,3}(?:[,. ]\d{3})+)(?:[.,]0{1,2})?$/;
const SCIENTIFIC_NUMBER_PATTERN = /^\d\.?(?<fraction>\d*)e\+?(?<exponent>\d+)$/;

const removeNumberFormat = (text) => {
  const scientificParts = SCIENTIFIC_NUMBER_PATTERN.exec(text)?.groups;
  if (scientificParts) {
    // With fewer digits than its exponent, the number may have been rounded: 1E+02 can be 104.
    const isExact = scientificParts.fraction.length >= Number(scientificParts.exponent);
    return isExact ? String(Number(text)) : text;
  }
  return FORMATTED_INTEGER_PATTERN.exec(text)?.[1].replace(/\D/g, '') ?? text;
};

/** Reads typed values from one row. A missing or invalid value throws an ImportError. */
export class RowReader {
  #valueByFieldKey;
  #parseDate;
  #coerceTypes;

  /** With `coerceTypes`, a number may be written as a string and a string as a number. */
  constructor({ location, valueByFieldKey, parseDate, coerceTypes }) {
    this.location = location;
    this.#valueByFieldKey = valueByFieldKey;
    this.#parseDate = parseDate;
    this.#coerceTypes = coerceTypes;
  }

  getRawValue(field) {
    return this.#valueByFieldKey.get(toFieldKey(field));
  }

  hasValue(field) {
    const value = this.getRawValue(field) ?? '';
    return typeof value !== 'string' || !NULL_TEXT_PATTERN.test(value.trim());
  }

  createError(field, expected) {
    return createFieldError({
      location: this.location,
      field,
      expected,
      value: this.getRawValue(field),
    });
  }

  readText(field, expected = `one line of text of 1 to ${TEXT_RULE.maxLength} characters`) {
    const value = this.getRawValue(field);
    if (
      !this.hasValue(field) ||
      typeof value === 'object' ||
      findTextError(String(value), TEXT_RULE)
    ) {
      throw this.createError(field, expected);
    }
    if (typeof value !== 'string' && !this.#coerceTypes) {
      throw this.createError(field, 'a string');
    }
    return normalizeText(String(value));
  }

  /** Reads a code, number or date: lower case, without full-width forms or a number format. */
  readCode(field, expected) {
    return removeNumberFormat(this.readText(field, expected).normalize('NFKC').toLowerCase());
  }

  readMatch(field, pattern, expected) {
    const match = pattern.exec(this.readCode(field, expected));
    if (!match) {
      throw this.createError(field, expected);
    }
    return match;
  }

  readEnum(field, allowedValues) {
    const expected = `one of ${allowedValues.join(', ')}`;
    const value = this.readCode(field, expected);
    if (!allowedValues.includes(value)) {
      throw this.createError(field, expected);
    }
    return value;
  }

  readInteger(field, { min, max }) {
    const expected = `an integer from ${min} to ${max}`;
    const value = this.#coerceTypes
      ? Number(this.readMatch(field, /^\d+$/, expected)[0])
      : this.getRawValue(field);
    if (!Number.isInteger(value) || value < min || value > max) {
      throw this.createError(field, expected);
    }
    return value;
  }

  /** Returns `YYYY-MM-DD`. Ignores the time that a spreadsheet appends to a date cell. */
  readDate(field) {
    const expected = 'a date such as 2026-12-31';
    return this.#resolveDate(
      field,
      splitDateTime(this.readCode(field, expected)).dateText,
      expected,
    );
  }

  /** Returns `YYYY-MM-DDTHH:mm:ss+09:00`. A time alone is on `defaultDate`. */
  readDateTime(field, defaultDate) {
    const expected = 'a date and time such as 2026-12-31T19:00:00+09:00';
    const { dateText, time } = splitDateTime(this.readCode(field, expected));
    const date = dateText === '' ? defaultDate : this.#resolveDate(field, dateText, expected);
    const timestamp = time === null ? NaN : Date.parse(`${date}T${time}`);
    if (Number.isNaN(timestamp)) {
      throw this.createError(field, expected);
    }
    return toKstDateTime(timestamp);
  }

  #resolveDate(field, dateText, expected) {
    const dates = this.#parseDate(dateText);
    if (dates.length === 0) {
      throw this.createError(field, expected);
    }
    if (dates.length > 1) {
      throw this.createError(
        field,
        `written as YYYY-MM-DD, because it can mean ${dates.join(' or ')}`,
      );
    }
    return dates[0];
  }
}
