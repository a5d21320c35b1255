import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  ANDROID_MAIN_DIRECTORY,
  findXmlElements,
  readPngHeader,
  readText,
  resolveMobilePath,
} from './support/projectFiles.js';

const MANIFEST = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;
const ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const resourcePaths = readdirSync(resolveMobilePath(RESOURCE_DIRECTORY), { recursive: true })
  .filter((filePath) => /\.(png|xml)$/.test(filePath))
  .map((filePath) => path.join(RESOURCE_DIRECTORY, filePath));

/** Returns the references, such as `@color/app_accent`, that a resource file defines. */
const listDefinedResources = (filePath) => {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${path.parse(filePath).name}`];
  }
  return findXmlElements(filePath, '*').map(
    (element) => `@${element.tagName}/${element.getAttribute('name')}`,
  );
};

test('every referenced resource is defined', () => {
  const definitions = resourcePaths.flatMap(listDefinedResources);
  const references = [MANIFEST, ...resourcePaths]
    .filter((filePath) => filePath.endsWith('.xml'))
    .flatMap((filePath) => readText(filePath).match(/@\w+\/\w+/g) ?? [])
    // AppCompat defines the abc_ resources.
    .filter((reference) => !reference.includes('/abc_'));

  assert.deepEqual(
    references.filter((reference) => !definitions.includes(reference)),
    [],
  );
});

test('settings.gradle points at the hoisted Gradle plugin', () => {
  const pluginPaths = readText('android/settings.gradle').match(/[./]+node_modules[^"']+/g);

  assert.deepEqual(
    pluginPaths.filter((pluginPath) => !existsSync(resolveMobilePath('android', pluginPath))),
    [],
  );
});

test('build.gradle points at the hoisted React Native packages', () => {
  const packagePaths = readText('android/app/build.gradle').match(/node_modules[^"%]+/g);

  assert.deepEqual(
    packagePaths.filter((packagePath) => !existsSync(resolveMobilePath('..', packagePath))),
    [],
  );
});

test('the manifest disables backup on every Android version', () => {
  const [application] = findXmlElements(MANIFEST, 'application');

  assert.equal(application.getAttribute('android:allowBackup'), 'false');
  assert.equal(
    application.getAttribute('android:dataExtractionRules'),
    '@xml/data_extraction_rules',
  );
});

for (const sectionName of ['cloud-backup', 'device-transfer']) {
  test(`${sectionName} excludes all app data`, () => {
    const [section] = findXmlElements(
      `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
      sectionName,
    );
    const domains = [...section.getElementsByTagName('exclude')].map((rule) =>
      rule.getAttribute('domain'),
    );

    assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
  });
}

test('the storage permission is limited to API 28', () => {
  const permission = findXmlElements(MANIFEST, 'uses-permission').find((element) =>
    element.getAttribute('android:name').endsWith('.WRITE_EXTERNAL_STORAGE'),
  );

  assert.equal(permission.getAttribute('android:maxSdkVersion'), '28');
});

for (const [density, expectedSize] of Object.entries(ICON_SIZES)) {
  test(`the ${density} launcher icons are ${expectedSize} pixels wide`, () => {
    const directory = `${RESOURCE_DIRECTORY}/mipmap-${density}`;

    assert.equal(readPngHeader(`${directory}/ic_launcher.png`).width, expectedSize);
    assert.equal(readPngHeader(`${directory}/ic_launcher_round.png`).width, expectedSize);
  });
}
