const CODE_LIFETIME = "interval '10 minutes'";
const RESEND_DELAY = "interval '60 seconds'";
const CODE_LIMIT_WINDOW = "interval '1 hour'";
const FAILURE_LIMIT_WINDOW = "interval '24 hours'";

/** Blocks the other transactions of every process that lock `email`, until this one ends. */
export const lockEmail = (transaction, email) =>
  transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);

export const selectLastCode = async (database, email) => {
  const { rows } = await database.query(
    `SELECT id, code_hash AS "codeHash", attempt_count AS "attemptCount", is_used AS "isUsed",
       created_at <= now() - ${CODE_LIFETIME} AS "isExpired",
       created_at > now() - ${RESEND_DELAY} AS "isInResendDelay"
     FROM sign_in_codes WHERE email = $1 ORDER BY id DESC LIMIT 1`,
    [email],
  );
  return rows[0] ?? null;
};

export const countRecentCodes = async (database, email) => {
  const { rowCount } = await database.query(
    `SELECT FROM sign_in_codes WHERE email = $1 AND created_at > now() - ${CODE_LIMIT_WINDOW}`,
    [email],
  );
  return rowCount;
};

export const countRecentFailures = async (database, email) => {
  const { rowCount } = await database.query(
    `SELECT FROM sign_in_failures WHERE email = $1 AND created_at > now() - ${FAILURE_LIMIT_WINDOW}`,
    [email],
  );
  return rowCount;
};

/** Returns the id of the new code. */
export const insertCode = async (database, { email, codeHash }) => {
  const { rows } = await database.query(
    'INSERT INTO sign_in_codes (email, code_hash) VALUES ($1, $2) RETURNING id',
    [email, codeHash],
  );
  return rows[0].id;
};

export const deleteCode = (database, codeId) =>
  database.query('DELETE FROM sign_in_codes WHERE id = $1', [codeId]);

export const recordAttempt = async (transaction, { email, codeId, isCorrect }) => {
  await transaction.query(
    'UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = $2 WHERE id = $1',
    [codeId, isCorrect],
  );
  if (!isCorrect) {
    await transaction.query('INSERT INTO sign_in_failures (email) VALUES ($1)', [email]);
  }
};

export const deleteSignInHistory = async (transaction, email) => {
  await transaction.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  await transaction.query('DELETE FROM sign_in_failures WHERE email = $1', [email]);
};

/** Deletes the codes and failures that no longer count toward a limit. */
export const purgeSignInHistory = async (database) => {
  await database.query(
    `DELETE FROM sign_in_codes WHERE created_at <= now() - ${CODE_LIMIT_WINDOW}`,
  );
  await database.query(
    `DELETE FROM sign_in_failures WHERE created_at <= now() - ${FAILURE_LIMIT_WINDOW}`,
  );
};
