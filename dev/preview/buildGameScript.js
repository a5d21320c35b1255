import { toKstDateTime } from '@buzzerlog/common/kstDate';

// [quarter, gameClock, winnerScore, loserScore]. The winner comes from behind to win in overtime.
const PLAYS = [
  [1, '09:41', 2, 0],
  [1, '05:12', 9, 12],
  [1, '00:48', 18, 22],
  [2, '07:30', 24, 31],
  [2, '03:05', 33, 38],
  [2, '00:00', 40, 44],
  [3, '06:54', 47, 52],
  [3, '02:19', 58, 57],
  [4, '08:02', 66, 67],
  [4, '03:37', 73, 76],
  [4, '00:04', 81, 81],
  [5, '02:45', 85, 86],
  [5, '00:09', 88, 89],
];
const FINAL_PLAY = [null, null, 91, 89];

/** Returns the reports of `fixture` played from `now` and won by `winnerId`. The last is final. */
export const buildGameScript = ({ homeTeam, awayTeam, ...fixture }, { winnerId, now }) => {
  const isHomeWin = fixture.homeTeamId === winnerId;
  const buildReport = (status, [quarter, gameClock, winnerScore, loserScore]) => ({
    ...fixture,
    tipoff: toKstDateTime(now),
    status,
    quarter,
    gameClock,
    homeScore: isHomeWin ? winnerScore : loserScore,
    awayScore: isHomeWin ? loserScore : winnerScore,
  });
  return [...PLAYS.map((play) => buildReport('live', play)), buildReport('final', FINAL_PLAY)];
};
