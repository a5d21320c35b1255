import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createConnectMiddleware } from 'metro';
import { createMetroConfig } from './createMetroConfig.js';

const HOST = '127.0.0.1';
const API_PATH = '/api';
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

const createPreviewApp = ({ backendUrl, storageName, isSampleData }) => {
  const offlineCookie = `${storageName}_offline=true`;
  const dropOfflineRequest = (request, response, next) => {
    if (request.headers.cookie?.split('; ').includes(offlineCookie)) {
      response.destroy();
    } else {
      next();
    }
  };

  const app = express();
  app.use(API_PATH, dropOfflineRequest, createProxyMiddleware({ target: backendUrl }));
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
  return app;
};

/**
 * Serves the browser preview, and `backendUrl` under the same origin. `storageName` names the
 * browser's IndexedDB databases. `buildBundle` runs the slow first build before a page needs it.
 */
export const startPreviewServer = async ({ port, shouldWatchFiles, ...appOptions }) => {
  const app = createPreviewApp(appOptions);
  // Listen first, so that a port in use fails before Metro starts its workers.
  const server = app.listen(port, HOST);
  await once(server, 'listening');
  const url = `http://${HOST}:${server.address().port}`;

  const metro = await createConnectMiddleware(createMetroConfig(), { watch: shouldWatchFiles });
  app.use(metro.middleware);

  const buildBundle = () => fetch(`${url}${BUNDLE_PATH}`, { method: 'HEAD' });
  const stopServer = async () => {
    server.close();
    server.closeAllConnections();
    await metro.end();
  };
  return { url, buildBundle, stop: stopServer };
};
