import { buildAttendanceHistory } from '../../../support/testData';

/** One jkj home game a day for each letter of `results`, such as `WWL`, oldest first. */
export const buildResultHistory = (results, { firstDate, ...overrides } = {}) =>
  buildAttendanceHistory(
    [...results].map((letter) => ({ result: letter === 'W' ? 'win' : 'loss', ...overrides })),
    firstDate,
  );
