import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/** Starts `server/src/cli/<name>.js` with only the variables in `environment`. */
export const spawnCommand = (name, environment, commandArguments = []) => {
  const scriptPath = fileURLToPath(new URL(`../../../server/src/cli/${name}.js`, import.meta.url));
  const child = spawn(process.execPath, [scriptPath, ...commandArguments], { env: environment });
  const output = { stdout: '', stderr: '' };
  for (const streamName of Object.keys(output)) {
    child[streamName].setEncoding('utf8').on('data', (text) => {
      output[streamName] += text;
    });
  }
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, result };
};

/** Runs a command to its end and returns `{ exitCode, stdout, stderr }`. */
export const executeCommand = (...parameters) => spawnCommand(...parameters).result;
