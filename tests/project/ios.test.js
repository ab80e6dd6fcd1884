import { existsSync, readFileSync, readdirSync } from 'node:fs';

const readText = path => readFileSync(path, 'utf8');

const infoPlist = readText('ios/Kushal/Info.plist');
const xcodeProject = readText('ios/Kushal.xcodeproj/project.pbxproj');

const readPlistArray = key => {
  const [, items] = new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's').exec(infoPlist);
  return items.match(/(?<=<string>)[^<]+/g);
};

test.each(['en', 'bn', 'hi'])('translates every usage description into %s', language => {
  const keyPattern = /NS\w+UsageDescription/g;
  const strings = readText(`ios/Kushal/${language}.lproj/InfoPlist.strings`);

  expect(strings.match(keyPattern).sort()).toEqual(infoPlist.match(keyPattern).sort());
});

test('describes the use of each permission that the Podfile sets up', () => {
  const [, list] = /setup_permissions\((.*)\)/.exec(readText('ios/Podfile'));
  const keys = list.match(/\w+/g).map(name => `NS${name}UsageDescription`);

  expect(keys.filter(key => !infoPlist.includes(key))).toEqual([]);
});

test('registers every bundled font and the icon font', () => {
  const bundledFonts = readdirSync('assets/fonts').map(name => `fonts/${name}`);

  expect(readPlistArray('UIAppFonts').sort()).toEqual(
    [...bundledFonts, 'MaterialCommunityIcons.ttf'].sort()
  );
});

test('opens kushal:// links', () => {
  expect(readPlistArray('CFBundleURLSchemes')).toEqual(['kushal']);
  expect(readText('ios/Kushal/AppDelegate.swift')).toContain('RCTLinkingManager.application');
});

test.each(['NSAllowsArbitraryLoads', 'NSAllowsLocalNetworking'])('turns off %s', key => {
  expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<false/>`));
});

test('ships a privacy manifest that declares health data', () => {
  expect(xcodeProject).toContain('PrivacyInfo.xcprivacy in Resources */,');
  expect(readText('ios/Kushal/PrivacyInfo.xcprivacy')).toContain(
    'NSPrivacyCollectedDataTypeHealth'
  );
});

test('references only files that exist', () => {
  const paths = xcodeProject.match(/(?<=path = "?)(Kushal|\.\.)\/[^";]+/g);

  expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
});

test('defines every object that the Xcode project references', () => {
  const definedIds = xcodeProject.match(/(?<=^\t\t)[0-9A-F]{24}/gm);

  expect(new Set(xcodeProject.match(/\b[0-9A-F]{24}\b/g))).toEqual(new Set(definedIds));
});

test('uses the application id com.kushalhealth.app', () => {
  const identifiers = xcodeProject.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = )[^;]+/g);

  expect(new Set(identifiers)).toEqual(new Set(['com.kushalhealth.app']));
});
