import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');
const CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  REPOSITORY_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BINARIES[process.platform],
);

const runCommand = promisify(execFile);

const runMetro = ({ platform, apiUrl, bundlePath }) =>
  runCommand(
    process.execPath,
    [
      CLI_PATH,
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { cwd: MOBILE_DIRECTORY, env: { ...process.env, API_URL: apiUrl } },
  );

/**
 * Bundles the app and compiles it to Hermes bytecode, as Xcode and Gradle do for a release.
 * The returned `sourcePaths` are relative to the repository root.
 */
export const buildReleaseBundle = async ({ platform, apiUrl }) => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'buzzerlog-bundle-'));
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  try {
    await runMetro({ platform, apiUrl, bundlePath });
    await runCommand(HERMESC_PATH, [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ]);

    const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    return {
      code: await readFile(bundlePath, 'utf8'),
      sourcePaths: sources.map((source) => path.relative(REPOSITORY_DIRECTORY, source)),
      bytecodeSize: (await stat(bytecodePath)).size,
    };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
};
