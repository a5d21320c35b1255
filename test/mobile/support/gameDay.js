import { waitFor } from '@testing-library/react-native';
import { buildLockScreenContent } from '../../../mobile/src/features/liveScore/lockScreenContent';
import { buildWidgetTimeline } from '../../../mobile/src/features/widget/widgetTimeline';
import { createI18n } from '../../../mobile/src/i18n/createI18n';
import { TEAMS } from '../../../server/src/features/team/teams';
import { attachTeams, buildFixture } from './testData';

const buildOptions = (language) => ({
  apiUrl: 'https://api.buzzerlog.test',
  language,
  t: createI18n(language).t,
});

/** The timeline of a jkj fan on 2027-01-08. */
export const buildTestTimeline = (fixtures, { language = 'en', ...overrides } = {}) =>
  buildWidgetTimeline({
    ...buildOptions(language),
    today: '2027-01-08',
    myTeam: TEAMS.find(({ id }) => id === 'jkj'),
    fixtures: fixtures.map(attachTeams),
    isScheduleCached: true,
    ...overrides,
  });

/** By default jkj 54-50 samsung in the third quarter, reported at 20:10 on 2027-01-08. */
export const buildTestContent = (fixtureOverrides = {}, language = 'en') => {
  const fixture = buildFixture({
    date: '2027-01-08',
    status: 'live',
    homeScore: 54,
    awayScore: 50,
    quarter: 3,
    gameClock: '04:12',
    reportedAt: '2027-01-08T20:10:00+09:00',
    ...fixtureOverrides,
  });
  return buildLockScreenContent(attachTeams(fixture), buildOptions(language));
};

/** The content of jkj's scheduled game at 19:00 on `date`. */
export const buildTipoffContent = (date) =>
  buildTestContent(buildFixture({ date, status: 'scheduled' }));

export const readWidgetEntry = ({ services }) =>
  services.widget.getEntryAt(services.clock.getNow());

export const waitForWidgetEntry = (device, expectedFields) =>
  waitFor(() => expect(readWidgetEntry(device)).toMatchObject(expectedFields));
