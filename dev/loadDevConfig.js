import { ConfigError, loadConfig } from '../server/src/config.js';

const MAX_PORT = 65535;

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://buzzerlog:buzzerlog@127.0.0.1:5432/postgres',
  LOG_LEVEL: 'warn',
  // Not 8081, where Metro serves the phone app.
  PREVIEW_PORT: '8090',
};

/** Returns the backend configuration with local defaults, plus `previewPort`. */
export const loadDevConfig = (environment) => {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const variables = { ...DEFAULT_ENVIRONMENT, ...Object.fromEntries(setVariables) };
  const previewPort = Number(variables.PREVIEW_PORT);
  if (!Number.isInteger(previewPort) || previewPort < 0 || previewPort > MAX_PORT) {
    throw new ConfigError(`PREVIEW_PORT is invalid: expected an integer from 0 to ${MAX_PORT}`);
  }
  return { ...loadConfig(variables), previewPort };
};
