import { CONFIG_VARIABLES } from './configVariables.js';

export class ConfigError extends Error {
  name = 'ConfigError';
}

// Messages omit the received value, which can be a secret. An empty variable counts as unset.
export const readVariables = (environment, variables) => {
  const config = {};
  const errorMessages = [];
  for (const [key, variable] of Object.entries(variables)) {
    const { name, isRequired, defaultValue, expected, isValid, parseValue = String } = variable;
    const value = environment[name] ?? '';
    if (value === '' && !isRequired) {
      config[key] = defaultValue ?? null;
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
export const loadConfig = (environment) => readVariables(environment, CONFIG_VARIABLES);

/** Reads only DATABASE_URL, for the commands that need no other variable. */
export const loadDatabaseUrl = (environment) =>
  readVariables(environment, { databaseUrl: CONFIG_VARIABLES.databaseUrl }).databaseUrl;
