import assert from 'node:assert/strict';
import { test } from 'node:test';
import plist from 'plist';
import {
  ANDROID_MAIN_DIRECTORY,
  findXcodeSettings,
  findXmlElements,
  readText,
} from './support/projectFiles.js';

test('Android verifies https invite links on the configured host', () => {
  const data = findXmlElements(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`, 'data').find(
    (element) => element.parentNode.getAttribute('android:autoVerify') === 'true',
  );

  assert.deepEqual(
    ['scheme', 'host', 'pathPrefix'].map((name) => data.getAttribute(`android:${name}`)),
    ['https', '${linkHost}', '/invite/'],
  );
});

test('iOS associates the configured host with the app', () => {
  const entitlements = plist.parse(readText('ios/BuzzerLog/BuzzerLog.entitlements'));

  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    'applinks:$(BUZZERLOG_LINK_HOST)',
  ]);
});

test('both projects define BUZZERLOG_LINK_HOST', () => {
  assert.match(readText('android/gradle.properties'), /^BUZZERLOG_LINK_HOST=\S+$/m);
  assert.equal(findXcodeSettings('BUZZERLOG_LINK_HOST').length, 2);
});
