import { readVariables } from '../server/src/config.js';
import { CONFIG_VARIABLES, PORT_RULE } from '../server/src/configVariables.js';

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://buzzerlog:buzzerlog@127.0.0.1:5432/postgres',
  MAIL_FROM: 'BuzzerLog <no-reply@buzzerlog.example>',
  AUTH_CODE_SECRET: 'development-secret-0123456789abcdef',
  LOG_LEVEL: 'warn',
};

const DEV_VARIABLES = {
  ...CONFIG_VARIABLES,
  publicUrl: { ...CONFIG_VARIABLES.publicUrl, isRequired: false },
  smtpUrl: { ...CONFIG_VARIABLES.smtpUrl, isRequired: false },
  // Not 8081, where Metro serves the phone app.
  previewPort: { name: 'PREVIEW_PORT', defaultValue: 8090, ...PORT_RULE },
};

/**
 * Returns the backend configuration with local defaults, plus `previewPort`. `publicUrl` and
 * `smtpUrl` are null if unset, because their defaults are servers that startStack starts.
 */
export const loadDevConfig = (environment) => {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  return readVariables(
    { ...DEFAULT_ENVIRONMENT, ...Object.fromEntries(setVariables) },
    DEV_VARIABLES,
  );
};
