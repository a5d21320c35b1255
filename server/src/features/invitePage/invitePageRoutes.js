import { HTTP_STATUS_BY_ERROR_CODE } from '@buzzerlog/common/errorCodes';
import fastifyAccepts from '@fastify/accepts';
import { Eta } from 'eta';
import { createErrorHandler } from '../../http/errorHandlers.js';
import { buildInviteUrl, readInvite } from '../invite/invites.js';
import { describeInvite } from './describeInvite.js';
import { PAGE_TEXTS } from './pageTexts.js';

const LANGUAGES = Object.keys(PAGE_TEXTS);
const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; frame-ancestors 'none'",
};

const templates = new Eta({ views: import.meta.dirname, cache: true });

// A request without Accept-Language, such as a link preview's, gets the first language: Korean.
const selectLanguage = (request) =>
  LANGUAGES.find((language) => language === request.query.lang) ||
  request.language(LANGUAGES) ||
  'en';

export const registerInvitePageRoutes = async (app, { config, database }) => {
  const storeLinks = [
    { name: 'App Store', url: config.appStoreUrl },
    { name: 'Google Play', url: config.playStoreUrl },
  ].filter(({ url }) => url);

  const sendPage = (reply, language, content) => {
    const otherLanguage = LANGUAGES.find((candidate) => candidate !== language);
    const html = templates.render('invitePage', {
      ...content,
      language,
      texts: PAGE_TEXTS[language],
      otherLanguage: { code: otherLanguage, name: PAGE_TEXTS[otherLanguage].languageName },
      publicUrl: config.publicUrl,
      storeLinks,
    });
    return reply.headers(PAGE_HEADERS).send(html);
  };

  await app.register(fastifyAccepts);

  app.setErrorHandler(
    createErrorHandler((reply, { code }) => {
      const language = selectLanguage(reply.request);
      const { errors } = PAGE_TEXTS[language];
      sendPage(reply.code(HTTP_STATUS_BY_ERROR_CODE[code]), language, {
        ...(errors[code] ?? errors.UNAVAILABLE),
        canRetry: !code.startsWith('INVITE_'),
      });
    }),
  );

  app.get('/invite/:token', async (request, reply) => {
    const { token } = request.params;
    const language = selectLanguage(request);
    const invite = await readInvite(database, { token, userId: null });
    return sendPage(reply, language, {
      ...describeInvite(invite, language),
      inviteUrl: buildInviteUrl(config.publicUrl, token),
      appUrl: `buzzerlog://invite/${token}`,
    });
  });
};
