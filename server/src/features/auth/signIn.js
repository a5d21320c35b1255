import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../../http/ApiError.js';
import { upsertUser } from './accountQueries.js';
import { buildCodeMail } from './buildCodeMail.js';
import { replaceSession } from './sessionQueries.js';
import {
  countRecentCodes,
  countRecentFailures,
  deleteCode,
  insertCode,
  lockEmail,
  recordAttempt,
  selectLastCode,
} from './signInCodeQueries.js';

const CODE_LENGTH = 6;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 5;
const MAX_FAILURES_PER_DAY = 10;

const generateCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

// A hash without a key could be reversed by trying all one million codes.
export const hashCode = (secret, email, code) =>
  createHmac('sha256', secret).update(`${email}:${code}`).digest();

const assertCanSendCode = async (transaction, email) => {
  const lastCode = await selectLastCode(transaction, email);
  if (lastCode?.isInResendDelay && !lastCode.isUsed) {
    throw new ApiError('RATE_LIMITED', 'an unused code was sent to email in the last 60 seconds');
  }
  if ((await countRecentCodes(transaction, email)) >= MAX_CODES_PER_HOUR) {
    throw new ApiError('RATE_LIMITED', `email is limited to ${MAX_CODES_PER_HOUR} codes an hour`);
  }
};

const isVerifiable = ({ isUsed, isExpired, attemptCount }) =>
  !isUsed && !isExpired && attemptCount < MAX_ATTEMPTS_PER_CODE;

export const sendSignInCode = async ({ config, database, mailer }, { email, language }) => {
  const code = generateCode();
  const codeHash = hashCode(config.authCodeSecret, email, code);
  // The code is committed before it is sent, so that a slow mail server holds no connection.
  const codeId = await database.runTransaction(async (transaction) => {
    await lockEmail(transaction, email);
    await assertCanSendCode(transaction, email);
    return insertCode(transaction, { email, codeHash });
  });
  try {
    await mailer.sendMail({ to: { address: email }, ...buildCodeMail(code, language) });
  } catch (error) {
    // The failed send then counts toward no limit, and the previous code is the last one again.
    await deleteCode(database, codeId);
    throw new ApiError('UNAVAILABLE', 'the mail could not be sent', { cause: error });
  }
};

/** Returns `{ token, userId }`, or null if `code` is not valid for `email`. */
export const verifySignInCode = ({ config, database }, { email, code }) =>
  database.runTransaction(async (transaction) => {
    await lockEmail(transaction, email);
    if ((await countRecentFailures(transaction, email)) >= MAX_FAILURES_PER_DAY) {
      throw new ApiError(
        'RATE_LIMITED',
        `email is limited to ${MAX_FAILURES_PER_DAY} failed attempts a day`,
      );
    }
    const lastCode = await selectLastCode(transaction, email);
    if (!lastCode || !isVerifiable(lastCode)) {
      return null;
    }
    const codeHash = hashCode(config.authCodeSecret, email, code);
    const isCorrect = timingSafeEqual(codeHash, lastCode.codeHash);
    await recordAttempt(transaction, { email, codeId: lastCode.id, isCorrect });
    // Throwing here would roll the attempt back.
    if (!isCorrect) {
      return null;
    }
    const userId = await upsertUser(transaction, email);
    return { token: await replaceSession(transaction, userId), userId };
  });
