export const ADMIN_TOKEN = 'test-admin-token-0123456789abcdef';
export const AUTH_CODE_SECRET = 'test-code-secret-0123456789abcdef';

/** The required variables other than DATABASE_URL. `smtpUrl` is that of a test's own server. */
export const buildRequiredVariables = (smtpUrl) => ({
  PUBLIC_URL: 'https://buzzerlog.test',
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'BuzzerLog <no-reply@buzzerlog.test>',
  AUTH_CODE_SECRET,
});

/** The environment of a backend that listens on a free port and has `/admin` enabled. */
export const buildServerEnvironment = ({ databaseUrl, smtpUrl }) => ({
  ...buildRequiredVariables(smtpUrl),
  DATABASE_URL: databaseUrl,
  PORT: '0',
  ADMIN_TOKEN,
});
