import { ImportError } from '../fixtureImport/ImportError.js';

const MAX_FEED_BYTES = 5 * 1024 * 1024;

const readBody = async (response) => {
  const chunks = [];
  let byteCount = 0;
  // fetch decompresses the stream, so the limit also holds for a gzip response.
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) {
      throw new ImportError(`feed: the body must be at most ${MAX_FEED_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
};

const isCsv = ({ headers, url }) =>
  headers.get('content-type')?.startsWith('text/csv') || new URL(url).pathname.endsWith('.csv');

/** Returns the feed as `{ fileName, bytes }`. The name omits `feedUrl`, which can contain a key. */
export const downloadFeed = async (feedUrl, signal) => {
  const response = await fetch(feedUrl, { signal });
  if (response.status !== 200) {
    await response.body?.cancel();
    throw new ImportError(`feed: the status must be 200, received ${response.status}`);
  }
  return { fileName: isCsv(response) ? 'feed.csv' : 'feed.json', bytes: await readBody(response) };
};
