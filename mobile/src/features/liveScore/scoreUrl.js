/** The address from which Swift reads `fixture`'s score while the app is suspended. */
export const buildScoreUrl = (apiUrl, fixture) => `${apiUrl}/fixtures?date=${fixture.date}`;
