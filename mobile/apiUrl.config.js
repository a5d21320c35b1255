const fs = require('node:fs');
const { parseEnv } = require('node:util');

/** Returns API_URL from `environment`, else from the file at `envFilePath`, else ''. */
const readApiUrl = (environment, envFilePath) => {
  const fileContent = fs.existsSync(envFilePath) ? fs.readFileSync(envFilePath, 'utf8') : '';
  const apiUrl = environment.API_URL ?? parseEnv(fileContent).API_URL ?? '';
  return apiUrl.trim().replace(/\/+$/, '');
};

const assertReleaseApiUrl = (apiUrl) => {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `API_URL must be an https:// URL in a release build, received "${apiUrl}". ` +
        'Set it in the environment or in mobile/.env.',
    );
  }
};

module.exports = { assertReleaseApiUrl, readApiUrl };
