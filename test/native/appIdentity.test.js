import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ANDROID_MAIN_DIRECTORY,
  findInFile,
  findXcodeSettings,
  findXmlElements,
  readInfoPlist,
  readInfoPlistStrings,
  readJson,
} from './support/projectFiles.js';

const BUILD_GRADLE = 'android/app/build.gradle';
const MAIN_ACTIVITY = `${ANDROID_MAIN_DIRECTORY}/java/com/buzzerlog/MainActivity.kt`;
const MANIFEST = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;

test('both projects start the component that index.js registers', () => {
  const { name } = readJson('app.json');

  assert.equal(findInFile('ios/BuzzerLog/AppDelegate.swift', /withModuleName: "(.+)"/), name);
  assert.equal(findInFile(MAIN_ACTIVITY, /getMainComponentName\(\): String = "(.+)"/), name);
});

test('both projects have the application id com.buzzerlog', () => {
  assert.deepEqual(findXcodeSettings('PRODUCT_BUNDLE_IDENTIFIER'), [
    'com.buzzerlog',
    'com.buzzerlog',
    'com.buzzerlog.widgets',
    'com.buzzerlog.widgets',
  ]);
  assert.equal(findInFile(BUILD_GRADLE, /applicationId "(.+)"/), 'com.buzzerlog');
});

test('both projects have the version of mobile/package.json', () => {
  const { version } = readJson('package.json');

  assert.deepEqual(findXcodeSettings('MARKETING_VERSION'), [version, version, version, version]);
  assert.equal(findInFile(BUILD_GRADLE, /versionName "(.+)"/), version);
});

test('both projects open buzzerlog:// links', () => {
  const [intentData] = findXmlElements(MANIFEST, 'data');

  assert.deepEqual(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes, ['buzzerlog']);
  assert.equal(intentData.getAttribute('android:scheme'), 'buzzerlog');
});

test('both projects are portrait only', () => {
  const [activity] = findXmlElements(MANIFEST, 'activity');

  assert.deepEqual(readInfoPlist().UISupportedInterfaceOrientations, [
    'UIInterfaceOrientationPortrait',
  ]);
  assert.equal(activity.getAttribute('android:screenOrientation'), 'portrait');
});

for (const [language, valuesDirectory, expectedName] of [
  ['en', 'values', 'BuzzerLog'],
  ['ko', 'values-ko', '버저로그'],
]) {
  test(`the ${language} app name is ${expectedName} in both projects`, () => {
    const stringsPath = `${ANDROID_MAIN_DIRECTORY}/res/${valuesDirectory}/strings.xml`;

    assert.equal(readInfoPlistStrings(language).CFBundleDisplayName, expectedName);
    assert.equal(findInFile(stringsPath, /"app_name">(.+)</), expectedName);
  });
}
