import { readFile } from 'node:fs/promises';

const STATIC_DIRECTORY_URL = new URL('../../../static/', import.meta.url);
const CONTENT_TYPE_BY_FILE_NAME = {
  'invite.css': 'text/css; charset=utf-8',
  'icon.png': 'image/png',
  'link-preview.png': 'image/png',
  'Outfit-Bold.ttf': 'font/ttf',
};
const STATIC_HEADERS = {
  'cache-control': 'public, max-age=3600',
  // A chat's web client embeds the link preview from its own origin.
  'cross-origin-resource-policy': 'cross-origin',
};

export const registerStaticRoutes = async (app) => {
  for (const [fileName, contentType] of Object.entries(CONTENT_TYPE_BY_FILE_NAME)) {
    const body = await readFile(new URL(fileName, STATIC_DIRECTORY_URL));
    app.get(`/static/${fileName}`, async (request, reply) => {
      reply.type(contentType).headers(STATIC_HEADERS);
      return body;
    });
  }
};
