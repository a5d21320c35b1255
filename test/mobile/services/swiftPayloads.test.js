import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ticketColors } from '../../../mobile/src/theme/theme';
import { buildTestContent, buildTestTimeline } from '../support/gameDay';
import { buildFixture } from '../support/testData';

const swiftSource = ['Shared', 'BuzzerLogWidgets']
  .map((name) => path.resolve(__dirname, '../../../mobile/ios', name))
  .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)))
  .filter((filePath) => filePath.endsWith('.swift'))
  .map((filePath) => readFileSync(filePath, 'utf8'))
  .join('\n');

const JSON_TYPES = {
  Bool: 'boolean',
  Date: 'number',
  Double: 'number',
  Int: 'number',
  String: 'string',
  URL: 'string',
};

/** Returns the JSON type of each stored property of a Swift struct. */
const readSwiftFields = (structName) => {
  const [body] = swiftSource.match(new RegExp(`^struct ${structName}:[^}]+}`, 'm'));
  const fields = [...body.matchAll(/(?:let|var) (\w+): (\w*)/g)];
  return Object.fromEntries(fields.map(([, name, type]) => [name, JSON_TYPES[type] ?? 'object']));
};

const readPayloadFields = (payload) =>
  Object.fromEntries(Object.entries(payload).map(([name, value]) => [name, typeof value]));

const timeline = buildTestTimeline([buildFixture({ date: '2027-01-08', status: 'scheduled' })]);
const { fixtureId, staleAt, scoreboard } = buildTestContent({}, 'ko');

test.each([
  ['NextGameTimeline', 'the timeline', timeline],
  ['NextGameEntry', 'a countdown entry', timeline.entries[0]],
  ['NextGameEntry', 'an off-season entry', timeline.entries[1]],
  ['NextGameEntry', 'the last entry', timeline.entries.at(-1)],
  ['NextGameEntry', 'a win entry', timeline.resultChecks[0].winEntry],
  ['ResultCheck', 'a result check', timeline.resultChecks[0]],
  ['Crest', "the widget's crest", timeline.entries[0].crest],
  ['LiveScorePayload', 'the Live Activity', { fixtureId, staleAt, scoreboard }],
  ['Scoreboard', 'the scoreboard', scoreboard],
  ['ScoreboardTeam', 'a team', scoreboard.homeTeam],
  ['Crest', "a team's crest", scoreboard.homeTeam.crest],
  ['ScoreboardLabels', 'the labels', scoreboard.labels],
])('%s has the keys and types of %s', (structName, _title, payload) => {
  expect(readSwiftFields(structName)).toEqual(readPayloadFields(payload));
});

test('FixtureScore reads only fields that a fixture has', () => {
  expect(Object.keys(buildFixture())).toEqual(
    expect.arrayContaining(Object.keys(readSwiftFields('FixtureScore'))),
  );
});

test("the scoreboard fits ActivityKit's limit of 4 KB", () => {
  expect(Buffer.byteLength(JSON.stringify(scoreboard))).toBeLessThan(4096);
});

test.each(['body', 'accent', 'text', 'textSecondary'])('Swift has the ticket colour %s', (name) => {
  expect(swiftSource).toContain(`static let ${name} = Color(hex: "${ticketColors[name]}")`);
});
