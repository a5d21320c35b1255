export const indexBy = (items, field) =>
  Object.fromEntries(items.map((item) => [item[field], item]));

/** Returns a Map from each key in `getKeys(item)` to its items, both in input order. */
export const groupByKeys = (items, getKeys) => {
  const groups = new Map();
  for (const item of items) {
    for (const key of getKeys(item)) {
      if (!groups.has(key)) {
        groups.set(key, []);
      }
      groups.get(key).push(item);
    }
  }
  return groups;
};

/** Returns the first item with the highest `getValue(item)`, or undefined without items. */
export const findMaxBy = (items, getValue) =>
  items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best), items[0]);

export const splitIntoBatches = (items, batchSize) =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );

/** Sort comparator by code unit, for ids and ISO dates. */
export const compareStrings = (first, second) => {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
};
