import { spawnCommand } from './spawnCommand.js';
import { prepareServerEnvironment } from './testServer.js';
import { waitUntil } from './waitUntil.js';

const PORT_PATTERN = /listening on port (\d+)/;

/** Starts the production entry point in its own process for the test `context`. */
export const spawnTestServer = async (context, databaseUrl, overrides) => {
  const { environment, mailServer } = await prepareServerEnvironment(
    context,
    databaseUrl,
    overrides,
  );
  const command = spawnCommand('start', environment);
  context.after(async () => {
    command.child.kill('SIGKILL');
    await command.result;
  });
  await waitUntil(() => PORT_PATTERN.test(command.output.stdout));
  const url = `http://127.0.0.1:${PORT_PATTERN.exec(command.output.stdout)[1]}`;
  return { ...command, url, getLastCode: mailServer.getLastCode };
};
