// User actions in the English app. `app` is a page, or the frame locator of a wide preview.

export const pressButton = (app, name) => app.getByRole('button', { name, exact: true }).click();

/** Screens under the current one stay in the document, so hidden matches are skipped. */
export const waitForText = (app, text) =>
  app.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

export const completeOnboarding = async (app, teamName) => {
  await app.getByRole('radio', { name: teamName }).click();
  await pressButton(app, 'Get started');
  await waitForText(app, 'Add game');
};

/** Opens the form of the game on `date`. `matchup` is written `Jung Kwan Jang vs Samsung`. */
export const openGameForm = async (app, { date, matchup }) => {
  await pressButton(app, 'Add game');
  await pressButton(app, 'Choose a date');
  await app.getByRole('textbox', { name: 'Choose a date' }).fill(date);
  await pressButton(app, 'Done');
  await app.getByRole('button', { name: matchup }).click();
};

export const addCompanion = async (app, name) => {
  await app.getByRole('textbox', { name: 'Companions' }).fill(name);
  await pressButton(app, 'Add companion');
};

export const addFood = async (app, name) => {
  await app.getByRole('textbox', { name: 'Food' }).fill(name);
  await pressButton(app, 'Add food');
};

/** `file` is a path or Playwright's `{ name, mimeType, buffer }`. */
export const addPhoto = async (page, file) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Add a photo'),
  ]);
  await fileChooser.setFiles(file);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
};

export const saveGame = async (app) => {
  await pressButton(app, 'Save');
  await app.getByRole('heading', { name: 'Ticket', exact: true }).waitFor();
};
