const MAX_QUOTED_VALUE_LENGTH = 60;

/** Input that cannot be imported. The message is written for the operator. */
export class ImportError extends Error {
  name = 'ImportError';
}

const quoteValue = (value) => {
  if (value === undefined) {
    return 'no value';
  }
  if (typeof value === 'object' && value !== null) {
    return Array.isArray(value) ? 'an array' : 'an object';
  }
  const json = JSON.stringify(value);
  return json.length > MAX_QUOTED_VALUE_LENGTH
    ? `${json.slice(0, MAX_QUOTED_VALUE_LENGTH)}...`
    : json;
};

export const formatRowLocation = (sourceName, rowIndex) => `${sourceName}, row ${rowIndex + 1}`;

export const createFieldError = ({ location, field, expected, value }) =>
  new ImportError(`${location}: ${field} must be ${expected}, received ${quoteValue(value)}`);
