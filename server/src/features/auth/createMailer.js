import nodemailer from 'nodemailer';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|::1)$/;
// An unreachable or silent mail server fails before the app's 8 s request timeout.
const SMTP_TIMEOUT_MS = 5000;

/** Returns a nodemailer transport that requires TLS unless `smtpUrl` is on loopback. */
export const createMailer = ({ smtpUrl, mailFrom }) => {
  // nodemailer's own URL parser lets query parameters override the TLS options.
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, '');
  const isLoopback = LOOPBACK_HOST_PATTERN.test(host);
  const credentials = { user: decodeURIComponent(username), pass: decodeURIComponent(password) };
  return nodemailer.createTransport(
    {
      host,
      port,
      secure: protocol === 'smtps:',
      requireTLS: !isLoopback,
      ignoreTLS: isLoopback,
      auth: username ? credentials : undefined,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
};
