import { isValidEmail, normalizeEmail } from '@buzzerlog/common/email';
import { buildErrorResponse } from '../buildErrorResponse.js';
import { requireUser } from '../requireUser.js';

export const createAuthRoutes = (accounts) => ({
  'POST /auth/request': ({ body }) => {
    if (!isValidEmail(body.email)) {
      return buildErrorResponse('VALIDATION_FAILED', 'email must be one mailbox');
    }
    const email = normalizeEmail(body.email);
    // The fake has no clock: a test ends the resend delay with `deleteCode`.
    if (accounts.findCode(email)) {
      return buildErrorResponse('RATE_LIMITED', 'the last code is unused');
    }
    accounts.createCode(email);
    return { status: 204 };
  },

  'POST /auth/verify': ({ body }) => {
    const email = normalizeEmail(body.email);
    if (!body.code || body.code !== accounts.findCode(email)) {
      return buildErrorResponse('CODE_INVALID', 'code is not valid');
    }
    accounts.deleteCode(email);
    const { token, userId } = accounts.signInUser(email);
    return { body: { token, userId } };
  },

  'POST /auth/logout': requireUser(({ user }) => {
    user.token = null;
    return { status: 204 };
  }),

  'GET /account': requireUser(({ user: { userId, email, profile } }) => ({
    body: { userId, email, profile },
  })),

  'DELETE /account': requireUser(({ user }) => {
    accounts.deleteUser(user);
    return { status: 204 };
  }),
});
