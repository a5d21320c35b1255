import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readInfoPlist, readText } from './support/projectFiles.js';

test('the Podfile builds the add-only photo permission', () => {
  assert.match(readText('ios/Podfile'), /setup_permissions\(\[[^\]]*'PhotoLibraryAddOnly'/);
});

test('Info.plist explains the add-only photo permission', () => {
  assert.equal(
    readInfoPlist().NSPhotoLibraryAddUsageDescription,
    'Save your tickets to your photos as images.',
  );
});

test('the installed camera-roll does not read a saved photo back', () => {
  const source = readText(
    '../node_modules/@react-native-camera-roll/camera-roll/ios/RNCCameraRoll.mm',
  );

  assert.equal(
    source.includes('fetchAssetsWithLocalIdentifiers:@[placeholder.localIdentifier]'),
    false,
  );
});
