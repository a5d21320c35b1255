import { isValidEmail, normalizeEmail } from '@buzzerlog/common/email';
import { ApiError, createRevokedTokenError } from '../../http/ApiError.js';
import { getBearerToken } from '../../http/bearerToken.js';
import { buildObjectSchema } from '../../http/schemas.js';
import { deleteAccount, selectAccount } from './accountQueries.js';
import { MAIL_LANGUAGES } from './buildCodeMail.js';
import { deleteSession } from './sessionQueries.js';
import { sendSignInCode, verifySignInCode } from './signIn.js';

const REQUEST_SCHEMA = {
  body: buildObjectSchema(
    { email: { type: 'string' } },
    { language: { enum: MAIL_LANGUAGES, default: 'ko' } },
  ),
};
const VERIFY_SCHEMA = {
  body: buildObjectSchema({ email: { type: 'string' }, code: { type: 'string' } }),
};

const parseEmail = (email) => {
  if (!isValidEmail(email)) {
    throw new ApiError('VALIDATION_FAILED', 'body/email must be the address of one mailbox');
  }
  return normalizeEmail(email);
};

export const registerAuthRoutes = async (app, services) => {
  const { database, requireUser } = services;

  app.post('/auth/request', { schema: REQUEST_SCHEMA }, async ({ body }, reply) => {
    await sendSignInCode(services, { email: parseEmail(body.email), language: body.language });
    reply.code(204);
  });

  app.post('/auth/verify', { schema: VERIFY_SCHEMA }, async ({ body }) => {
    const email = parseEmail(body.email);
    const session = await verifySignInCode(services, { email, code: body.code });
    if (!session) {
      throw new ApiError('CODE_INVALID', 'code is wrong, expired, used or out of attempts');
    }
    return session;
  });

  app.post('/auth/logout', { onRequest: requireUser }, async (request, reply) => {
    await deleteSession(database, getBearerToken(request));
    reply.code(204);
  });

  app.get('/account', { onRequest: requireUser }, async ({ userId }) => {
    const account = await selectAccount(database, userId);
    if (!account) {
      throw createRevokedTokenError();
    }
    return account;
  });

  app.delete('/account', { onRequest: requireUser }, async ({ userId }, reply) => {
    await deleteAccount(database, userId);
    reply.code(204);
  });
};
