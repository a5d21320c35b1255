import { HOUR_MS, toKstDate, toKstDateTime } from '@buzzerlog/common/kstDate';
import { buildFixture } from '../../fakeServer/buildFixture.js';

/** Returns one fixture in each status: live at 44-61 and final at 87-97. */
export const buildGameStates = ({ hoursSinceTipoff = 1, ...overrides } = {}) => {
  const tipoff = Date.now() - hoursSinceTipoff * HOUR_MS;
  const game = { date: toKstDate(tipoff), tipoff: toKstDateTime(tipoff), ...overrides };
  return {
    id: buildFixture(game).id,
    scheduled: buildFixture({ ...game, status: 'scheduled' }),
    live: buildFixture({ ...game, status: 'live', homeScore: 44, awayScore: 61, quarter: 3 }),
    final: buildFixture({ ...game, status: 'final', homeScore: 87, awayScore: 97 }),
    postponed: buildFixture({ ...game, status: 'postponed' }),
  };
};
