import { createFieldError, formatRowLocation, ImportError } from '../ImportError.js';
import { createDateParser } from './dateParsing.js';
import { isLeagueShape, toFieldKey } from './fieldNames.js';
import { parseFixtureRow } from './parseFixtureRow.js';
import { parseLeagueRow } from './parseLeagueRow.js';
import { RowReader } from './RowReader.js';

const DATE_FIELD_KEYS = ['date', 'gameDate'].map(toFieldKey);

/** Converts a parsed JSON value to rows: `[{ location, valueByFieldKey }]`. */
export const convertJsonToRows = (json, sourceName) => {
  if (!Array.isArray(json)) {
    throw new ImportError(`${sourceName}: the top-level JSON value must be an array of rows`);
  }
  return json.map((value, index) => {
    const location = formatRowLocation(sourceName, index);
    if (typeof value !== 'object' || value === null || Array.isArray(value)) {
      throw createFieldError({ location, field: 'the row', expected: 'an object', value });
    }
    const entries = Object.entries(value).map(([field, fieldValue]) => [
      toFieldKey(field),
      fieldValue,
    ]);
    return { location, valueByFieldKey: new Map(entries) };
  });
};

/**
 * Parses the rows of one source and returns a report for each league game. A report has the
 * `location` of its row and the fixture's fields; an undefined field keeps its stored value.
 */
export const parseRows = (rows, { coerceTypes }) => {
  const parseDate = createDateParser(
    rows
      .flatMap(({ valueByFieldKey }) => DATE_FIELD_KEYS.map((key) => valueByFieldKey.get(key)))
      .filter((value) => typeof value === 'string'),
  );
  return rows.flatMap(({ location, valueByFieldKey }) => {
    const parseRow = isLeagueShape([...valueByFieldKey.keys()]) ? parseLeagueRow : parseFixtureRow;
    const fields = parseRow(new RowReader({ location, valueByFieldKey, parseDate, coerceTypes }));
    return fields ? [{ location, ...fields }] : [];
  });
};
