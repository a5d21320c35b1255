import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import plist from 'plist';

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';

/** Resolves a path relative to mobile/. The other functions take such relative paths. */
export const resolveMobilePath = (...segments) =>
  path.resolve(import.meta.dirname, '../../../mobile', ...segments);

export const readText = (filePath) => readFileSync(resolveMobilePath(filePath), 'utf8');

export const readJson = (filePath) => JSON.parse(readText(filePath));

/** Returns the first capture group of `pattern` in the file. */
export const findInFile = (filePath, pattern) => readText(filePath).match(pattern)?.[1];

export const findXmlElements = (filePath, tagName) => {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  return [...parser.parseFromString(readText(filePath), 'text/xml').getElementsByTagName(tagName)];
};

export const readPlist = (filePath) => plist.parse(readText(filePath));

export const readInfoPlist = () => readPlist('ios/BuzzerLog/Info.plist');

export const readInfoPlistStrings = (language) => {
  const content = readText(`ios/BuzzerLog/${language}.lproj/InfoPlist.strings`);
  const matches = [...content.matchAll(/^"(.+)" = "(.+)";$/gm)];
  return Object.fromEntries(matches.map(([, key, value]) => [key, value]));
};

/** Returns the objects of the Xcode project, keyed by id. */
export const readXcodeObjects = () =>
  parseXcodeProject(readText('ios/BuzzerLog.xcodeproj/project.pbxproj')).objects;

/** Returns the value of a build setting in each Xcode configuration that defines it. */
export const findXcodeSettings = (settingName) =>
  Object.values(readXcodeObjects()).flatMap(
    ({ buildSettings }) => buildSettings?.[settingName] ?? [],
  );

export const readPngHeader = (filePath) => {
  const content = readFileSync(resolveMobilePath(filePath));
  return {
    width: content.readUInt32BE(16),
    height: content.readUInt32BE(20),
    colorType: content[25],
  };
};

export const listFiles = (directory, pattern) =>
  readdirSync(resolveMobilePath(directory))
    .filter((fileName) => pattern.test(fileName))
    .sort();

/** Returns the first capture group of every match of the global `pattern` in the file. */
export const findAllInFile = (filePath, pattern) =>
  [...readText(filePath).matchAll(pattern)].map(([, capture]) => capture);

export const findXcodeTarget = (targetName) =>
  Object.values(readXcodeObjects()).find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  );

export const listBuildPhaseFiles = (targetName, phaseType) => {
  const objects = readXcodeObjects();
  return findXcodeTarget(targetName)
    .buildPhases.map((id) => objects[id])
    .find(({ isa }) => isa === phaseType)
    .files.map((id) => objects[objects[id].fileRef])
    .map((file) => file.name ?? file.path)
    .sort();
};
