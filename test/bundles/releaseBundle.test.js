import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { buildReleaseBundle } from './support/releaseBundle.js';

const API_URL = 'https://api.buzzerlog.test';
const MAX_BYTECODE_SIZE = 5_500_000;

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    let bundle;

    const findSourcePaths = (pattern) =>
      bundle.sourcePaths.filter((sourcePath) => pattern.test(sourcePath));

    before(async () => {
      bundle = await buildReleaseBundle({ platform, apiUrl: API_URL });
    });

    test('compiles to less than 5.5 MB of bytecode', (context) => {
      context.diagnostic(`${platform} bytecode: ${bundle.bytecodeSize} bytes`);

      assert.ok(bundle.bytecodeSize < MAX_BYTECODE_SIZE);
    });

    test('has nothing from dev/, test/, bench/ or server/', () => {
      assert.deepEqual(findSourcePaths(/^(dev|test|bench|server)\//), []);
    });

    test('has nothing from react-native-web or react-dom', () => {
      assert.deepEqual(findSourcePaths(/node_modules\/(react-native-web|react-dom)\//), []);
    });

    test('has one copy of React', () => {
      assert.deepEqual(findSourcePaths(/node_modules\/react\/index\.js$/), [
        'node_modules/react/index.js',
      ]);
    });

    test('has only the date picker of its platform', () => {
      assert.deepEqual(findSourcePaths(/^mobile\/.+\/DatePicker\./), [
        `mobile/src/services/datePicker/DatePicker.${platform}.js`,
      ]);
    });

    test('has the configured API_URL instead of the debug address', () => {
      assert.equal(bundle.code.includes(API_URL), true);
      assert.equal(bundle.code.includes('127.0.0.1:3000'), false);
    });
  });

  test(`an ${platform} release build refuses a missing API_URL`, async () => {
    await assert.rejects(
      buildReleaseBundle({ platform, apiUrl: '' }),
      /API_URL must be .+ received ""/,
    );
  });

  test(`an ${platform} release build refuses an http API_URL`, async () => {
    await assert.rejects(
      buildReleaseBundle({ platform, apiUrl: 'http://api.buzzerlog.test' }),
      /API_URL must be .+ received "http:\/\/api\.buzzerlog\.test"/,
    );
  });
}

test('a changed API_URL replaces the one in the transform cache', async () => {
  await buildReleaseBundle({ platform: 'android', apiUrl: API_URL });

  const { code } = await buildReleaseBundle({
    platform: 'android',
    apiUrl: 'https://staging.buzzerlog.test',
  });

  assert.deepEqual(
    new Set(code.match(/\w+\.buzzerlog\.test/g)),
    new Set(['staging.buzzerlog.test']),
  );
});
