import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findAllInFile,
  findInFile,
  findXcodeSettings,
  findXcodeTarget,
  listBuildPhaseFiles,
  listFiles,
  readInfoPlist,
  readPlist,
  readXcodeObjects,
} from './support/projectFiles.js';

const TARGET = 'BuzzerLogWidgets';
const DIRECTORY = `ios/${TARGET}`;

const BRIDGES = [
  {
    moduleName: 'WidgetBridge',
    adapterPath: 'src/services/widget/widget.ios.js',
    selectors: ['writeTimeline:resolve:reject:'],
  },
  {
    moduleName: 'LiveScoreBridge',
    adapterPath: 'src/services/lockScreen/lockScreen.ios.js',
    selectors: ['isAllowed:reject:', 'showScore:resolve:reject:', 'hideScore:reject:'],
  },
];

const listExportedSelectors = (moduleName) =>
  findInFile('ios/BuzzerLog/BridgeModules.m', new RegExp(`_MODULE\\(${moduleName},([^@]+)@end`))
    .split('RCT_EXTERN_METHOD')
    .slice(1)
    .map((declaration) => declaration.match(/\w+:/g).join(''));

test('the app builds and embeds the extension', () => {
  const objects = readXcodeObjects();
  const dependencyNames = findXcodeTarget('BuzzerLog').dependencies.map(
    (id) => objects[objects[id].target].name,
  );

  assert.deepEqual(dependencyNames, ['BuzzerLogWidgets']);
  assert.deepEqual(listBuildPhaseFiles('BuzzerLog', 'PBXCopyFilesBuildPhase'), [
    'BuzzerLogWidgets.appex',
  ]);
});

test('the extension is a WidgetKit extension', () => {
  const { NSExtension } = readPlist(`${DIRECTORY}/Info.plist`);

  assert.equal(findXcodeTarget(TARGET).productType, 'com.apple.product-type.app-extension');
  assert.equal(NSExtension.NSExtensionPointIdentifier, 'com.apple.widgetkit-extension');
});

test('the app and the extension have one build number', () => {
  assert.equal(new Set(findXcodeSettings('CURRENT_PROJECT_VERSION')).size, 1);
});

test('both configurations of both targets have the App Group that Swift opens', () => {
  const appGroup = findInFile('ios/Shared/AppGroupFile.swift', /appGroup = "(.+)"/);
  const entitledGroups = findXcodeSettings('CODE_SIGN_ENTITLEMENTS').flatMap(
    (filePath) => readPlist(`ios/${filePath}`)['com.apple.security.application-groups'],
  );

  assert.deepEqual(entitledGroups, [appGroup, appGroup, appGroup, appGroup]);
});

test('the extension imports no module from CocoaPods', () => {
  const moduleNames = [DIRECTORY, 'ios/Shared'].flatMap((directory) =>
    listFiles(directory, /\.swift$/).flatMap((fileName) =>
      findAllInFile(`${directory}/${fileName}`, /^import (\w+)/gm),
    ),
  );

  assert.deepEqual(
    new Set(moduleNames),
    new Set(['ActivityKit', 'AppIntents', 'Foundation', 'SwiftUI', 'WidgetKit']),
  );
});

test('the extension copies and registers the font that it draws with', () => {
  const fontFile = `${findInFile(`${DIRECTORY}/Theme.swift`, /Font\.custom\("(.+)"/)}.ttf`;

  assert.deepEqual(readPlist(`${DIRECTORY}/Info.plist`).UIAppFonts, [fontFile]);
  assert.deepEqual(listBuildPhaseFiles(TARGET, 'PBXResourcesBuildPhase'), [
    'Localizable.strings',
    fontFile,
  ]);
});

test('Info.plist allows Live Activities', () => {
  assert.equal(readInfoPlist().NSSupportsLiveActivities, true);
});

test("Info.plist allows background-fetch's task", () => {
  const { BGTaskSchedulerPermittedIdentifiers, UIBackgroundModes } = readInfoPlist();

  assert.deepEqual(UIBackgroundModes, ['fetch']);
  assert.deepEqual(BGTaskSchedulerPermittedIdentifiers, ['com.transistorsoft.fetch']);
});

for (const { moduleName, adapterPath, selectors } of BRIDGES) {
  test(`Swift implements the selectors that ${moduleName} exports`, () => {
    assert.deepEqual(listExportedSelectors(moduleName), selectors);
    assert.deepEqual(findAllInFile(`ios/BuzzerLog/${moduleName}.swift`, /@objc\((.+)\)/g), [
      moduleName,
      ...selectors,
    ]);
  });

  test(`JavaScript calls the methods that ${moduleName} exports`, () => {
    assert.deepEqual(
      findAllInFile(adapterPath, new RegExp(`${moduleName}\\.(\\w+)`, 'g')),
      selectors.map((selector) => selector.split(':')[0]),
    );
  });
}
