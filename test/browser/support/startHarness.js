import { startTestStack } from '../../dev/support/startTestStack.js';
import { launchChromium } from './launchChromium.js';

const LOCALES = { en: 'en-US', ko: 'ko-KR' };
const DEFAULT_DATE_TIME = '2027-01-02T12:00:00+09:00';
const ACTION_TIMEOUT_MS = 60_000;

/**
 * Starts the backend, the preview and Chromium on a temporary database, with `fixtures` (import
 * rows), `fixturePaths` (record files or directories), or else the sample seasons. The sample
 * seasons and the clock of each page start at `dateTime`.
 */
export const startHarness = async ({ dateTime = DEFAULT_DATE_TIME, ...fixtureOptions } = {}) => {
  const browser = await launchChromium();
  let stack;
  try {
    stack = await startTestStack({ ...fixtureOptions, now: Date.parse(dateTime) });
  } catch (error) {
    await browser.close();
    throw error;
  }
  await stack.buildPreview();
  const pageErrors = [];

  /** Opens the preview with empty storage. Other options are Playwright's context options. */
  const openPage = async ({ language = 'en', ...contextOptions } = {}) => {
    const context = await browser.newContext({
      locale: LOCALES[language],
      colorScheme: 'light',
      viewport: { width: 390, height: 844 },
      timezoneId: 'Asia/Seoul',
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    // The clock must keep running, because Animated measures progress with Date.now().
    await context.clock.setSystemTime(dateTime);
    const page = await context.newPage();
    await page.goto(stack.previewUrl);
    return page;
  };

  /** Closes every page. Rejects with the first uncaught error of a page, if there was one. */
  const closePages = async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    const [firstError] = pageErrors.splice(0);
    if (firstError) {
      throw firstError;
    }
  };

  const stopHarness = async () => {
    try {
      await closePages();
    } finally {
      await browser.close();
      await stack.stop();
    }
  };

  return { ...stack, openPage, closePages, stop: stopHarness };
};
