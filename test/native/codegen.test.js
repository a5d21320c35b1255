import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { readJson, resolveMobilePath } from './support/projectFiles.js';

const CODEGEN_PATH = resolveMobilePath(
  '../node_modules/react-native/scripts/generate-codegen-artifacts.js',
);

test('the Codegen step of pod install generates the spec of every native library', (context) => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'buzzerlog-codegen-'));
  context.after(() => rmSync(outputDirectory, { recursive: true }));
  const specNames = Object.keys(readJson('package.json').dependencies).flatMap(
    (packageName) =>
      readJson(`../node_modules/${packageName}/package.json`).codegenConfig?.name ?? [],
  );

  execFileSync(process.execPath, [
    CODEGEN_PATH,
    `--path=${resolveMobilePath()}`,
    '--targetPlatform=ios',
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedNames = readdirSync(outputDirectory, { recursive: true }).map((filePath) =>
    path.basename(filePath),
  );
  assert.deepEqual(
    specNames.filter((specName) => !generatedNames.includes(specName)),
    [],
  );
});
