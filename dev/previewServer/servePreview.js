import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import express from 'express';
import { createConnectMiddleware } from 'metro';
import { createMetroConfig } from './createMetroConfig.js';
import { API_PATH, proxyBackend } from './proxyBackend.js';

const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';
const PUBLIC_DIRECTORY = path.resolve(import.meta.dirname, '../preview/public');
const ICON_FONT_PATH = createRequire(import.meta.url).resolve(
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
);
const FONT_DIRECTORIES = [
  path.resolve(import.meta.dirname, '../../mobile/assets/fonts'),
  path.dirname(ICON_FONT_PATH),
];

const listFonts = () =>
  FONT_DIRECTORIES.flatMap((directory) => readdirSync(directory))
    .filter((fileName) => /\.(otf|ttf)$/.test(fileName))
    .map((fileName) => ({ family: path.parse(fileName).name, url: `/fonts/${fileName}` }));

const formatInbox = (mails) =>
  mails
    .map(({ recipients, subject, text }) => `To: ${recipients}\nSubject: ${subject}\n\n${text}`)
    .reverse()
    .join('\n----------\n\n') || 'No mail yet. Request a sign-in code, then reload this page.';

/**
 * Serves the browser preview on `server`, and `backendUrl` under the same origin. `storageName`
 * names the browser's IndexedDB databases. `buildBundle` runs the slow first build ahead of a page.
 */
export const servePreview = async (
  server,
  { previewUrl, backendUrl, mails, storageName, isSampleData, shouldWatchFiles },
) => {
  const offlineCookie = `${storageName}_offline=true`;
  const app = express();
  server.on('request', app);

  proxyBackend({ app, server, backendUrl, offlineCookie });
  app.use(express.static(PUBLIC_DIRECTORY));
  app.use('/fonts', ...FONT_DIRECTORIES.map((directory) => express.static(directory)));
  app.get('/preview.js', (request, response) => response.redirect(BUNDLE_PATH));
  app.get('/config.json', (request, response) =>
    response.json({
      apiPath: API_PATH,
      fonts: listFonts(),
      isSampleData,
      offlineCookie,
      storageName,
    }),
  );
  app.get('/mail', (request, response) => response.type('text').send(formatInbox(mails)));
  // An invite link opens the app, as a verified app link does on a phone.
  app.get('/invite/:token', (request, response) => response.redirect(`/#${request.path}`));

  const metro = await createConnectMiddleware(createMetroConfig(), { watch: shouldWatchFiles });
  app.use(metro.middleware);

  return {
    buildBundle: () => fetch(`${previewUrl}${BUNDLE_PATH}`, { method: 'HEAD' }),
    stopBundler: () => metro.end(),
  };
};
