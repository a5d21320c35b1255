import DataLoader from 'dataloader';

// With several small batches, PostgreSQL runs one while the process answers another.
const MAX_BATCH_SIZE = 16;

/**
 * Turns `runQuery(inputs)`, which returns one result for each input, into a function of one input.
 * The calls of one event loop iteration share queries, which start after them. Nothing is cached.
 */
export const batchQuery = (runQuery) => {
  const loader = new DataLoader(runQuery, {
    batchScheduleFn: setImmediate,
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
  });
  return (input) => loader.load(input);
};
