import { isValidEmail } from '@buzzerlog/common/email';
import proxyAddr from '@fastify/proxy-addr';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65535;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

const splitList = (value) => value.split(',').map((item) => item.trim());

const matchesUrl = (pattern) => (value) => pattern.test(value) && URL.canParse(value);

const canParse = (parseValue, value) => {
  try {
    parseValue(value);
    return true;
  } catch {
    return false;
  }
};

const HTTP_URL_RULE = {
  expected: 'an http or https URL without credentials',
  isValid: matchesUrl(/^https?:\/\/[^@/]+(\/|$)/),
};

export const PORT_RULE = {
  expected: `an integer from 0 to ${MAX_PORT}`,
  isValid: (value) => /^\d+$/.test(value) && Number(value) <= MAX_PORT,
  parseValue: Number,
};

/** The environment variables of the server, by configuration key. */
export const CONFIG_VARIABLES = {
  databaseUrl: {
    name: 'DATABASE_URL',
    isRequired: true,
    expected: 'a URL such as postgres://user:password@host:5432/database',
    isValid: matchesUrl(/^postgres(ql)?:\/\//),
  },
  host: {
    name: 'HOST',
    defaultValue: '127.0.0.1',
    expected: 'a host name or an IP address',
    isValid: (value) => /^[\w.:-]+$/.test(value),
  },
  port: { name: 'PORT', defaultValue: 3000, ...PORT_RULE },
  publicUrl: {
    name: 'PUBLIC_URL',
    isRequired: true,
    expected: 'a URL such as https://buzzerlog.example, without credentials, query or fragment',
    isValid: matchesUrl(/^https?:\/\/[^@?#\s]+$/),
    parseValue: (value) => value.replace(/\/+$/, ''),
  },
  smtpUrl: {
    name: 'SMTP_URL',
    isRequired: true,
    expected: 'a percent-encoded URL such as smtps://user:password@host:465, without a query',
    isValid: (value) =>
      matchesUrl(/^smtps?:\/\/[^/?#]+\/?$/)(value) && canParse(decodeURIComponent, value),
  },
  mailFrom: {
    name: 'MAIL_FROM',
    isRequired: true,
    expected: 'one sender such as BuzzerLog <no-reply@buzzerlog.example>',
    isValid: (value) => isValidEmail(/^[^<>\r\n]*<(.+)>$/.exec(value)?.[1] ?? value),
  },
  authCodeSecret: {
    name: 'AUTH_CODE_SECRET',
    isRequired: true,
    expected: `at least ${MIN_SECRET_LENGTH} characters`,
    isValid: (value) => value.length >= MIN_SECRET_LENGTH,
  },
  adminToken: {
    name: 'ADMIN_TOKEN',
    expected: `at least ${MIN_SECRET_LENGTH} printable ASCII characters without spaces`,
    isValid: (value) => value.length >= MIN_SECRET_LENGTH && /^[!-~]+$/.test(value),
  },
  fixtureFeedUrl: { name: 'FIXTURE_FEED_URL', ...HTTP_URL_RULE },
  trustedProxies: {
    name: 'TRUST_PROXY',
    expected: 'a comma-separated list of IP addresses, CIDR ranges, loopback or uniquelocal',
    // proxy-addr would read a hop count such as 1 as the address 0.0.0.1.
    isValid: (value) => !/^\d+$/.test(value) && canParse(proxyAddr.compile, splitList(value)),
    parseValue: splitList,
  },
  appleTeamId: {
    name: 'APPLE_TEAM_ID',
    expected: '10 capital letters or digits',
    isValid: (value) => /^[A-Z0-9]{10}$/.test(value),
  },
  androidCertFingerprints: {
    name: 'ANDROID_CERT_FINGERPRINTS',
    expected: 'a comma-separated list of SHA-256 fingerprints such as 14:6D:E9:...',
    isValid: (value) => splitList(value).every((item) => FINGERPRINT_PATTERN.test(item)),
    parseValue: splitList,
  },
  appStoreUrl: { name: 'APP_STORE_URL', ...HTTP_URL_RULE },
  playStoreUrl: { name: 'PLAY_STORE_URL', ...HTTP_URL_RULE },
  logLevel: {
    name: 'LOG_LEVEL',
    defaultValue: 'info',
    expected: `one of ${LOG_LEVELS.join(', ')}`,
    isValid: (value) => LOG_LEVELS.includes(value),
  },
};
