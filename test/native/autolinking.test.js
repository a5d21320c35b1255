import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { readJson, resolveMobilePath } from './support/projectFiles.js';

const cliPath = resolveMobilePath('../node_modules/react-native/cli.js');
const { project, dependencies } = JSON.parse(
  execFileSync(process.execPath, [cliPath, 'config'], {
    cwd: resolveMobilePath(),
    encoding: 'utf8',
  }),
);

const nativePackageNames = Object.keys(readJson('package.json').dependencies).filter(
  (packageName) => existsSync(resolveMobilePath('../node_modules', packageName, 'android')),
);
const expectedPackageNames = {
  android: nativePackageNames,
  ios: nativePackageNames.filter((packageName) => packageName !== 'react-native-android-widget'),
};

test('the React Native CLI finds both projects', () => {
  assert.equal(project.android.packageName, 'com.buzzerlog');
  assert.equal(project.ios.sourceDir, resolveMobilePath('ios'));
});

for (const platform of ['android', 'ios']) {
  test(`every native dependency is autolinked on ${platform}`, () => {
    const linkedPackageNames = Object.keys(dependencies).filter(
      (packageName) => dependencies[packageName].platforms[platform],
    );

    assert.deepEqual(linkedPackageNames, expectedPackageNames[platform]);
  });
}
