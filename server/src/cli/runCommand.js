import { ConfigError } from '../config.js';
import { DatabaseUnavailableError } from '../database/DatabaseUnavailableError.js';
import { ImportError } from '../features/fixtureImport/ImportError.js';

const OPERATOR_ERROR_TYPES = [ConfigError, DatabaseUnavailableError, ImportError];

/** Runs `command`. An error that the operator can correct is printed without a stack trace. */
export const runCommand = async (command) => {
  try {
    await command();
  } catch (error) {
    const isOperatorError = OPERATOR_ERROR_TYPES.some((type) => error instanceof type);
    console.error(isOperatorError ? error.message : error.stack);
    process.exitCode = 1;
  }
};
