import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromiumOnPath = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((executablePath) => existsSync(executablePath));

export const launchChromium = () => {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return chromium.launch({ executablePath });
};
