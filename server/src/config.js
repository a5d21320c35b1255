const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65535;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const VARIABLES = {
  databaseUrl: {
    name: 'DATABASE_URL',
    isRequired: true,
    expected: 'a URL such as postgres://user:password@host:5432/database',
    isValid: (value) => /^postgres(ql)?:\/\//.test(value) && URL.canParse(value),
  },
  host: {
    name: 'HOST',
    defaultValue: '127.0.0.1',
    expected: 'a host name or an IP address',
    isValid: (value) => /^[\w.:-]+$/.test(value),
  },
  port: {
    name: 'PORT',
    defaultValue: 3000,
    expected: `an integer from 0 to ${MAX_PORT}`,
    isValid: (value) => /^\d+$/.test(value) && Number(value) <= MAX_PORT,
    parseValue: Number,
  },
  adminToken: {
    name: 'ADMIN_TOKEN',
    defaultValue: null,
    expected: `at least ${MIN_SECRET_LENGTH} printable ASCII characters without spaces`,
    isValid: (value) => value.length >= MIN_SECRET_LENGTH && /^[!-~]+$/.test(value),
  },
  logLevel: {
    name: 'LOG_LEVEL',
    defaultValue: 'info',
    expected: `one of ${LOG_LEVELS.join(', ')}`,
    isValid: (value) => LOG_LEVELS.includes(value),
  },
};

export class ConfigError extends Error {
  name = 'ConfigError';
}

// Messages omit the received value, which can be a secret. An empty variable counts as unset.
const readVariables = (environment, variables) => {
  const config = {};
  const errorMessages = [];
  for (const [key, variable] of Object.entries(variables)) {
    const { name, isRequired, defaultValue, expected, isValid, parseValue = String } = variable;
    const value = environment[name] ?? '';
    if (value === '' && !isRequired) {
      config[key] = defaultValue;
    } else if (isValid(value)) {
      config[key] = parseValue(value);
    } else {
      errorMessages.push(
        `${name} is ${value === '' ? 'missing' : 'invalid'}: expected ${expected}`,
      );
    }
  }
  if (errorMessages.length > 0) {
    throw new ConfigError(errorMessages.join('\n'));
  }
  return config;
};

/** Returns the server configuration, or throws a ConfigError that names every invalid variable. */
export const loadConfig = (environment) => readVariables(environment, VARIABLES);

/** Reads only DATABASE_URL, for the commands that need no other variable. */
export const loadDatabaseUrl = (environment) =>
  readVariables(environment, { databaseUrl: VARIABLES.databaseUrl }).databaseUrl;
