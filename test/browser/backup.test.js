import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import {
  addCompanion,
  addPhoto,
  completeOnboarding,
  openGameForm,
  pressButton,
  saveGame,
  waitForText,
} from './support/appActions.js';
import { registerHarness } from './support/registerHarness.js';

const MATCHUP = 'Jung Kwan Jang vs Samsung';

const logGame = async (page, photoBytes) => {
  await openGameForm(page, { date: '2026-12-31', matchup: MATCHUP });
  await addCompanion(page, '민아');
  await addPhoto(page, { name: 'court.png', mimeType: 'image/png', buffer: photoBytes });
  await saveGame(page);
  await pressButton(page, 'Back');
};

const downloadBackup = async (page) => {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Backup and restore');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Save backup file');
  const download = await downloadPromise;
  return readFile(await download.path());
};

const restoreBackup = async (page, buffer) => {
  await pressButton(page, 'Restore a backup');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a file');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
  await pressButton(page, 'Restore');
  await waitForText(page, 'Backup restored');
};

const readTicketPhotoBytes = (page) =>
  page.getByRole('img', { name: 'Ticket photo' }).evaluate(async (image) => {
    const response = await fetch(image.src);
    return [...new Uint8Array(await response.arrayBuffer())];
  });

describe('the backup file', async () => {
  const harness = await registerHarness({ fixtures: [buildFixture()] });

  const openOnboardedPage = async () => {
    const page = await harness.openPage();
    await completeOnboarding(page, 'Anyang');
    return page;
  };

  test('moves a ticket and its photo to another browser context', async () => {
    const sourcePage = await openOnboardedPage();
    const photoBytes = await sourcePage.screenshot({ clip: { x: 0, y: 0, width: 64, height: 48 } });
    await logGame(sourcePage, photoBytes);
    const backupBytes = await downloadBackup(sourcePage);
    const targetPage = await openOnboardedPage();

    await restoreBackup(targetPage, backupBytes);
    await targetPage.reload();
    await targetPage.getByRole('button', { name: MATCHUP }).click();

    assert.deepEqual(await readTicketPhotoBytes(targetPage), [...photoBytes]);
    assert.match(await targetPage.locator('body').ariaSnapshot(), /100 : 64.*민아.*WIN/s);
  });
});
