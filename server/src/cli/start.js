import { ConfigError, loadConfig } from '../config.js';
import { startServer } from '../startServer.js';
import { runCommand } from './runCommand.js';

const LISTEN_SYSTEM_CALLS = ['listen', 'getaddrinfo'];
const SHUTDOWN_TIMEOUT_MS = 15_000;

// The listeners stay registered: npm forwards a signal that the process group also receives.
const waitForShutdownSignal = () =>
  new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });

// A connection to a stalled database or feed would keep the process running.
const abortShutdown = () => {
  console.error(`shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
};

await runCommand(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(loadConfig(process.env)).catch((error) => {
    throw LISTEN_SYSTEM_CALLS.includes(error.syscall)
      ? new ConfigError(`cannot listen on HOST and PORT (${error.code})`)
      : error;
  });
  await shutdownSignal;
  setTimeout(abortShutdown, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
});
