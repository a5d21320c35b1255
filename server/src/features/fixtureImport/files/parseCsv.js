import { CsvError, parse } from 'csv-parse/sync';
import { formatRowLocation, ImportError } from '../ImportError.js';
import { isHeader, toFieldKey } from '../rows/fieldNames.js';

const DELIMITERS = [',', ';', '\t', '|'];

const isEmptyCell = (cell) => cell.trim() === '';

// Field names contain no delimiter or quote, so a split is enough to recognize the header.
const findHeader = (lines, fileName) => {
  for (const [headerIndex, line] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) =>
      isHeader(line.replaceAll('"', '').split(candidate).map(toFieldKey)),
    );
    if (delimiter) {
      return { headerIndex, delimiter };
    }
  }
  throw new ImportError(
    `${fileName}: no CSV header row found; expected columns such as gameDate, tcodeH and tcodeA, or date, homeTeamId and awayTeamId`,
  );
};

const parseRecords = (lines, { headerIndex, delimiter }, fileName) => {
  try {
    return parse(lines.slice(headerIndex).join('\n'), {
      delimiter,
      relax_column_count: true,
      trim: true,
    });
  } catch (error) {
    if (error instanceof CsvError) {
      const location = formatRowLocation(fileName, headerIndex + error.records);
      throw new ImportError(
        `${location}: cell ${error.column + 1} has a misplaced or unclosed quote (${error.code})`,
      );
    }
    throw error;
  }
};

const validateHeader = (header, location) => {
  const fieldKeys = header.map(toFieldKey);
  const duplicateIndex = fieldKeys.findIndex(
    (key, index) => key !== '' && fieldKeys.indexOf(key) !== index,
  );
  if (duplicateIndex !== -1) {
    throw new ImportError(
      `${location}: the header has more than one ${header[duplicateIndex]} column`,
    );
  }
};

/**
 * Returns rows, `[{ location, valueByFieldKey }]`, numbered as a spreadsheet shows them. Ignores
 * lines above the header, empty rows and repetitions of the header.
 */
export const parseCsv = (text, fileName) => {
  const lines = text.split(/\r\n|\n|\r/);
  const { headerIndex, delimiter } = findHeader(lines, fileName);
  const records = parseRecords(lines, { headerIndex, delimiter }, fileName);
  const [header] = records;
  validateHeader(header, formatRowLocation(fileName, headerIndex));
  const fieldKeys = header.map(toFieldKey);

  return records.flatMap((cells, recordIndex) => {
    if (cells.every(isEmptyCell) || header.every((name, index) => name === cells[index])) {
      return [];
    }
    const location = formatRowLocation(fileName, headerIndex + recordIndex);
    if (!cells.slice(header.length).every(isEmptyCell)) {
      throw new ImportError(
        `${location}: the row has ${cells.length} cells and the header has ${header.length}; quote each value that contains the separator`,
      );
    }
    return [
      { location, valueByFieldKey: new Map(fieldKeys.map((key, index) => [key, cells[index]])) },
    ];
  });
};
