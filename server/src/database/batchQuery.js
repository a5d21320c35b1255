import DataLoader from 'dataloader';

/**
 * Turns `runQuery(inputs)`, which returns one result for each input, into a function of one input.
 * The calls of one event loop iteration share a query, which starts after them. Nothing is cached.
 */
export const batchQuery = (runQuery) => {
  const loader = new DataLoader(runQuery, { batchScheduleFn: setImmediate, cache: false });
  return (input) => loader.load(input);
};
