import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns the header line and one line for each row. Cells are not quoted. */
export const formatCsvLines = (rows, delimiter = ',') => {
  const fields = Object.keys(rows[0]);
  return [fields, ...rows.map((row) => fields.map((field) => row[field]))].map((cells) =>
    cells.join(delimiter),
  );
};

/** Writes files into a directory that is removed after the test `context`, and returns its path. */
export const writeRecordFiles = async (context, contentByFileName) => {
  const directory = await mkdtemp(join(tmpdir(), 'buzzerlog-'));
  context.after(() => rm(directory, { recursive: true }));
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    await writeFile(join(directory, fileName), content);
  }
  return directory;
};
