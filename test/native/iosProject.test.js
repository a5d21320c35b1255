import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  findInFile,
  findXcodeSettings,
  findXmlElements,
  listBuildPhaseFiles,
  listFiles,
  readInfoPlist,
  readInfoPlistStrings,
  readJson,
  readPngHeader,
  readText,
  readXcodeObjects,
  resolveMobilePath,
} from './support/projectFiles.js';

const ASSET_CATALOG = 'ios/BuzzerLog/Images.xcassets';
const PNG_COLOR_TYPE_RGB = 2;

const xcodeObjects = readXcodeObjects();

const listReferencedPaths = (node, parentPath) => {
  const nodePath = path.join(parentPath, node.path ?? '');
  return (
    node.children?.flatMap((id) => listReferencedPaths(xcodeObjects[id], nodePath)) ?? [nodePath]
  );
};

const listPermissionKeys = (entries) =>
  Object.keys(entries)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

const fontFiles = listFiles('assets/fonts', /\.[ot]tf$/);

for (const groupName of ['BuzzerLog', 'BuzzerLogWidgets', 'Shared']) {
  test(`every file in the ${groupName} group exists`, () => {
    const group = Object.values(xcodeObjects).find(
      (node) => node.isa === 'PBXGroup' && (node.name ?? node.path) === groupName,
    );
    const filePaths = listReferencedPaths(group, resolveMobilePath('ios'));

    assert.deepEqual(
      filePaths.filter((filePath) => !existsSync(filePath)),
      [],
    );
  });
}

for (const targetName of ['BuzzerLog', 'BuzzerLogWidgets']) {
  test(`${targetName} compiles its own and the shared source files`, () => {
    assert.deepEqual(
      listBuildPhaseFiles(targetName, 'PBXSourcesBuildPhase'),
      [targetName, 'Shared'].flatMap((name) => listFiles(`ios/${name}`, /\.(m|swift)$/)).sort(),
    );
  });
}

test('the app copies every font and resource', () => {
  const expectedFiles = [
    ...listFiles('assets/fonts', /\.(otf|ttf|txt)$/),
    'Images.xcassets',
    'InfoPlist.strings',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ];

  assert.deepEqual(
    listBuildPhaseFiles('BuzzerLog', 'PBXResourcesBuildPhase'),
    expectedFiles.sort(),
  );
});

test('Info.plist registers the icon font and every text font', () => {
  assert.deepEqual(readInfoPlist().UIAppFonts, ['MaterialDesignIcons.ttf', ...fontFiles]);
});

test('Info.plist names a scene delegate class that exists', () => {
  const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  assert.equal(UISceneDelegateClassName, '$(PRODUCT_MODULE_NAME).SceneDelegate');
  assert.match(readText('ios/BuzzerLog/SceneDelegate.swift'), /^class SceneDelegate:/m);
});

test('LinkForwarder observes a notification that the installed React Native posts', () => {
  const rootViewPath =
    '../node_modules/react-native/React/Fabric/Mounting/ComponentViews/Root/RCTRootComponentView.mm';

  assert.match(readText('ios/BuzzerLog/LinkForwarder.swift'), /"RCTContentDidAppearNotification"/);
  assert.match(readText(rootViewPath), /postNotificationName:RCTContentDidAppearNotification/);
});

for (const language of ['en', 'ko']) {
  test(`${language}.lproj has every permission text of Info.plist`, () => {
    assert.deepEqual(
      listPermissionKeys(readInfoPlistStrings(language)),
      listPermissionKeys(readInfoPlist()),
    );
  });
}

test('the pods have the lowest deployment target of the Xcode project', () => {
  const podTarget = findInFile('ios/Podfile', /^deployment_target = '(.+)'$/m);

  assert.equal(Number(podTarget), Math.min(...findXcodeSettings('IPHONEOS_DEPLOYMENT_TARGET')));
});

// The App Store refuses a binary that links a camera API without this text, even if it is unused.
test('Info.plist has a text for the camera permission that image-picker links', () => {
  const pickerPath = '../node_modules/react-native-image-picker/ios/ImagePickerManager.mm';

  assert.match(readText(pickerPath), /requestAccessForMediaType:AVMediaTypeVideo/);
  assert.match(readInfoPlist().NSCameraUsageDescription, /^Take a photo/);
});

test('App Transport Security refuses cleartext internet hosts', () => {
  assert.equal(readInfoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

for (const imageSet of listFiles(ASSET_CATALOG, /set$/)) {
  test(`${imageSet} lists exactly its images`, () => {
    const { images } = readJson(`${ASSET_CATALOG}/${imageSet}/Contents.json`);

    assert.deepEqual(
      images.map(({ filename }) => filename).sort(),
      listFiles(`${ASSET_CATALOG}/${imageSet}`, /\.png$/),
    );
  });
}

test('the App Store icon is 1024 pixels square with no alpha channel', () => {
  assert.deepEqual(readPngHeader(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`), {
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPE_RGB,
  });
});

test('the launch screen shows an image of the asset catalog', () => {
  const [imageView] = findXmlElements('ios/BuzzerLog/LaunchScreen.storyboard', 'imageView');

  assert.ok(
    existsSync(resolveMobilePath(ASSET_CATALOG, `${imageView.getAttribute('image')}.imageset`)),
  );
});
