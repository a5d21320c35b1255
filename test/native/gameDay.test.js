import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ANDROID_MAIN_DIRECTORY,
  findAllInFile,
  findInFile,
  findXmlElements,
  listFiles,
} from './support/projectFiles.js';

const MANIFEST = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;

const WIDGET_NAME_PATTERNS = {
  'src/services/widget/widget.android.js': /WIDGET_NAME = '(.+)'/,
  [`${ANDROID_MAIN_DIRECTORY}/java/com/buzzerlog/NextGameWidget.kt`]: /^class (\w+)/m,
  'ios/BuzzerLog/WidgetBridge.swift': /ofKind: "(.+)"/,
  'ios/BuzzerLogWidgets/NextGameWidget.swift': /kind: "(.+)"/,
};

const findManifestElement = (tagName, name) =>
  findXmlElements(MANIFEST, tagName).find(
    (element) => element.getAttribute('android:name') === name,
  );

const findPermission = (name) =>
  findManifestElement('uses-permission', `android.permission.${name}`);

for (const [filePath, pattern] of Object.entries(WIDGET_NAME_PATTERNS)) {
  test(`${filePath} names the widget NextGameWidget`, () => {
    assert.equal(findInFile(filePath, pattern), 'NextGameWidget');
  });
}

test('the manifest registers the widget provider', () => {
  const receiver = findManifestElement('receiver', '.NextGameWidget');
  const [action] = receiver.getElementsByTagName('action');
  const [metadata] = receiver.getElementsByTagName('meta-data');

  assert.equal(action.getAttribute('android:name'), 'android.appwidget.action.APPWIDGET_UPDATE');
  assert.equal(metadata.getAttribute('android:resource'), '@xml/next_game_widget');
});

test('Android updates the widget every 30 minutes', () => {
  const providerPath = `${RESOURCE_DIRECTORY}/xml/next_game_widget.xml`;
  const [provider] = findXmlElements(providerPath, 'appwidget-provider');

  assert.equal(provider.getAttribute('android:updatePeriodMillis'), '1800000');
});

test("notifee's foreground service is a permitted dataSync service", () => {
  const service = findManifestElement('service', 'app.notifee.core.ForegroundService');

  assert.equal(service.getAttribute('android:foregroundServiceType'), 'dataSync');
  assert.equal(service.getAttribute('tools:replace'), 'android:foregroundServiceType');
  assert.ok(findPermission('FOREGROUND_SERVICE_DATA_SYNC'));
});

test('the exact-alarm permission has no API limit', () => {
  const permission = findPermission('SCHEDULE_EXACT_ALARM');

  assert.equal(permission.getAttribute('tools:remove'), 'android:maxSdkVersion');
});

test('the notification icon that JavaScript names exists', () => {
  const iconName = findInFile('src/services/notifeeClient.js', /smallIcon: '(.+)'/);

  assert.ok(listFiles(`${RESOURCE_DIRECTORY}/drawable`, /\.xml$/).includes(`${iconName}.xml`));
});

test("Gradle has notifee's local Maven directory", () => {
  const directory = findInFile('android/build.gradle', /\$rootDir\/(.+notifee.+)"/);

  assert.deepEqual(listFiles(`android/${directory}/app/notifee`, /./), ['core']);
});

for (const [language, valuesDirectory] of Object.entries({ en: 'values', ko: 'values-ko' })) {
  test(`both widget pickers have the same ${language} name and description`, () => {
    const stringsPath = `${RESOURCE_DIRECTORY}/${valuesDirectory}/strings.xml`;

    assert.deepEqual(
      findAllInFile(`ios/BuzzerLogWidgets/${language}.lproj/Localizable.strings`, /= "(.+)";/g),
      [
        findInFile(stringsPath, /"widget_name">(.+)</),
        findInFile(stringsPath, /"widget_description">(.+)</),
      ],
    );
  });
}
