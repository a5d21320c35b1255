// Predicates for JSON from storage and the network. They run on every record at start-up, so they
// are plain functions; yup validates only forms.

export const isString = (value) => typeof value === 'string';

export const isBoolean = (value) => typeof value === 'boolean';

export const isDateTime = (value) => isString(value) && !Number.isNaN(Date.parse(value));

export const isOneOf = (options) => (value) => options.includes(value);

export const isNullOr = (predicate) => (value) => value === null || predicate(value);

export const isArrayOf = (predicate) => (value) => Array.isArray(value) && value.every(predicate);

export const hasShape = (predicatesByField) => (value) => {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  for (const field in predicatesByField) {
    if (!predicatesByField[field](value[field])) {
      return false;
    }
  }
  return true;
};
