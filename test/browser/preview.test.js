import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { completeOnboarding, pressButton, waitForText } from './support/appActions.js';
import { registerHarness } from './support/registerHarness.js';

const fetchTeamsStatus = (app) =>
  app.locator('body').evaluate(async () => (await fetch('/api/teams')).status);

describe('the browser preview', async () => {
  const harness = await registerHarness();

  const openWidePreview = async () => {
    const page = await harness.openPage({ viewport: { width: 1280, height: 900 } });
    return {
      page,
      app: page.frameLocator('iframe'),
      offlineSwitch: page.getByRole('switch', { name: 'Offline' }),
    };
  };

  test('a wide window runs the app at phone width', async () => {
    const { app } = await openWidePreview();
    await waitForText(app, 'Get started');

    assert.equal(await app.locator('body').evaluate(() => window.innerWidth), 390);
  });

  test('the side panel announces sample data', async () => {
    const { page } = await openWidePreview();

    assert.match(await page.getByRole('complementary').innerText(), /Sample data/);
  });

  test('a phone-sized window has no side panel', async () => {
    const page = await harness.openPage();
    await waitForText(page, 'Get started');

    assert.equal(await page.getByRole('complementary').count(), 0);
  });

  test('the offline switch fails requests, also after a reload', async () => {
    const { page, app, offlineSwitch } = await openWidePreview();
    await completeOnboarding(app, 'Anyang');
    await offlineSwitch.check();
    await page.reload();
    await waitForText(app, 'offline');

    await assert.rejects(fetchTeamsStatus(app), /Failed to fetch/);
  });

  test('turning the offline switch off reconnects the app', async () => {
    const { app, offlineSwitch } = await openWidePreview();
    await completeOnboarding(app, 'Anyang');
    await offlineSwitch.check();
    await waitForText(app, 'offline');
    await offlineSwitch.uncheck();
    await app.getByText('offline').waitFor({ state: 'hidden' });

    assert.equal(await fetchTeamsStatus(app), 200);
  });

  test('a Korean browser starts the app in Korean', async () => {
    const page = await harness.openPage({ language: 'ko' });

    assert.match(await page.getByRole('radiogroup').innerText(), /안양/);
  });

  test('the date picker stays open with a date before the first season', async () => {
    const page = await harness.openPage();
    await completeOnboarding(page, 'Anyang');
    await pressButton(page, 'Add game');
    await pressButton(page, 'Choose a date');
    const dateInput = page.getByRole('textbox', { name: 'Choose a date' });
    await dateInput.fill('1999-01-01');
    await pressButton(page, 'Done');

    assert.equal(await dateInput.evaluate((input) => input.validity.rangeUnderflow), true);
  });
});
