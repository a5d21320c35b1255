import { ConfigError, loadConfig } from '../config.js';
import { startServer } from '../startServer.js';
import { runCommand } from './runCommand.js';

const LISTEN_SYSTEM_CALLS = ['listen', 'getaddrinfo'];

// The listeners stay registered: npm forwards a signal that the process group also receives.
const waitForShutdownSignal = () =>
  new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });

await runCommand(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(loadConfig(process.env)).catch((error) => {
    throw LISTEN_SYSTEM_CALLS.includes(error.syscall)
      ? new ConfigError(`cannot listen on HOST and PORT (${error.code})`)
      : error;
  });
  await shutdownSignal;
  await server.close();
});
