import { readdir, readFile, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { ImportError } from '../ImportError.js';
import { convertJsonToRows } from '../rows/parseRows.js';
import { parseCsv } from './parseCsv.js';

// Excludes hidden files and the lock files of an open spreadsheet, which start with `.` or `~`.
const RECORD_FILE_PATTERN = /^[^.~].*\.(json|csv|tsv)$/i;

const throwReadError = (path, { code }) => {
  throw new ImportError(
    `${path}: ${code === 'ENOENT' ? 'no such file or directory' : `cannot be read (${code})`}`,
  );
};

const listRecordFiles = async (path) => {
  const stats = await stat(path).catch((error) => throwReadError(path, error));
  if (!stats.isDirectory()) {
    return [path];
  }
  const names = await readdir(path).catch((error) => throwReadError(path, error));
  const fileNames = names.filter((name) => RECORD_FILE_PATTERN.test(name)).sort();
  if (fileNames.length === 0) {
    throw new ImportError(`${path}: the directory has no .json, .csv or .tsv file`);
  }
  return fileNames.map((name) => join(path, name));
};

const decodeUtf8 = (bytes, filePath) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      `${filePath}: the file is not UTF-8 text; in a spreadsheet, save it as "CSV UTF-8"`,
    );
  }
};

const parseJson = (text, filePath) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    const reason = error.message.replace(/\s+/g, ' ');
    throw new ImportError(`${filePath}: the file is not valid JSON: ${reason}`);
  }
};

/** Returns the rows in `bytes`. The extension of `filePath` selects JSON or CSV. */
export const parseRecordFile = (bytes, filePath) => {
  const text = decodeUtf8(bytes, filePath);
  return extname(filePath).toLowerCase() === '.json'
    ? convertJsonToRows(parseJson(text, filePath), filePath)
    : parseCsv(text, filePath);
};

/** Returns one array of rows for each file. The files of a directory are read in name order. */
export const readRecordFiles = async (paths) => {
  const sources = [];
  for (const path of paths) {
    for (const filePath of await listRecordFiles(path)) {
      const bytes = await readFile(filePath).catch((error) => throwReadError(filePath, error));
      sources.push(parseRecordFile(bytes, filePath));
    }
  }
  return sources;
};
