import nodemailer from 'nodemailer';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|::1)$/;
// A slow, silent or unreachable mail server fails before the app's 8 s request timeout.
const SEND_TIMEOUT_MS = 6000;

/** Returns nodemailer options that require TLS unless `smtpUrl` is on loopback. */
export const buildTransportOptions = (smtpUrl) => {
  // nodemailer's own URL parser lets query parameters override the TLS options.
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, '');
  const isLoopback = LOOPBACK_HOST_PATTERN.test(host);
  const credentials = { user: decodeURIComponent(username), pass: decodeURIComponent(password) };
  return {
    host,
    port,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: username ? credentials : undefined,
    dnsTimeout: SEND_TIMEOUT_MS,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  };
};

// Each of nodemailer's timeouts limits one step of a send, and none limits their sum.
const rejectAfterTimeout = () =>
  new Promise((resolve, reject) => {
    const error = new DOMException(`the send took over ${SEND_TIMEOUT_MS} ms`, 'TimeoutError');
    setTimeout(() => reject(error), SEND_TIMEOUT_MS).unref();
  });

export const createMailer = ({ smtpUrl, mailFrom }) => {
  const transport = nodemailer.createTransport(buildTransportOptions(smtpUrl), { from: mailFrom });
  return { sendMail: (mail) => Promise.race([transport.sendMail(mail), rejectAfterTimeout()]) };
};
