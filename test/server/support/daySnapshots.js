// Three feed bodies of 2026-10-05. Mobis trails KCC 44-61 and 52-72 in Q3, and loses 87-97.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildLeagueRow, LIVE_FIELDS } from './buildLeagueRow.js';
import { KBL_RECORDS_DIR } from './kblRecords.js';

export const SNAPSHOT_FIXTURE_ID = '20261005-mobis-kcc';

const GAME_FIELDS = { gameDate: '20261005', gameStart: '1400', tcodeH: '10', tcodeA: '60' };

export const readDaySnapshots = () =>
  ['1509', '1516', '1625'].map((time) =>
    readFileSync(join(KBL_RECORDS_DIR, `snapshots/day-2026-10-05-at-${time}.json`)),
  );

export const generateDaySnapshots = () =>
  [
    { ...LIVE_FIELDS, scoreH: 44, scoreA: 61 },
    { ...LIVE_FIELDS, scoreH: 52, scoreA: 72 },
    { scoreH: 87, scoreA: 97, gameEnd: '1558' },
  ].map((fields) => JSON.stringify([buildLeagueRow({ ...GAME_FIELDS, ...fields })]));
