import { readdirSync, readFileSync } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import { inApp, inPackages, matches, missing, read } from './project';

const PBXPROJ = 'ios/RunningClub.xcodeproj/project.pbxproj';
const ASSETS = 'ios/RunningClub/Images.xcassets';

const { objects } = xcode.project(inApp(PBXPROJ)).parseSync().hash.project;
const section = type => Object.values(objects[type]).filter(entry => entry.isa);
const unquote = text => text?.replace(/"/g, '') ?? '';

function settingsFor(configuration) {
  return section('XCBuildConfiguration').find(
    entry => entry.name === configuration && entry.buildSettings.INFOPLIST_FILE,
  ).buildSettings;
}
const infoFor = configuration =>
  plist.parse(
    read(`ios/${unquote(settingsFor(configuration).INFOPLIST_FILE)}`),
  );
const info = infoFor('Release');

test('every object that the project or its scheme refers to is defined', () => {
  const scheme = read(
    'ios/RunningClub.xcodeproj/xcshareddata/xcschemes/RunningClub.xcscheme',
  );
  const named = matches(read(PBXPROJ) + scheme, /\b([0-9A-F]{24})\b/g);
  expect(Object.values(objects).flatMap(Object.keys)).toEqual(
    expect.arrayContaining(named),
  );
});

test('every file in the project exists', () => {
  const files = section('PBXGroup')
    .filter(group => group.path !== 'Pods')
    .flatMap(group =>
      group.children
        .map(child => objects.PBXFileReference[child.value])
        .filter(file => file?.sourceTree === '"<group>"')
        .map(file => inApp('ios', unquote(group.path), unquote(file.path))),
    );
  expect(files).toContain(inApp('ios/RunningClub/AppDelegate.swift'));
  expect(missing(files)).toEqual([]);
});

test('every font is copied, declared and named as its file is', () => {
  const fonts = readdirSync(inApp('src/assets/fonts')).filter(file =>
    file.endsWith('.ttf'),
  );
  const copied = section('PBXResourcesBuildPhase')[0].files.map(
    file => file.comment,
  );
  expect(info.UIAppFonts).toEqual(fonts);
  for (const font of fonts) {
    expect(copied).toContain(`${font} in Resources`);
    // iOS finds a font by its PostScript name, and Android by its file name.
    expect(postScriptName(font)).toBe(font.replace('.ttf', ''));
  }
});

test('the screens name only fonts that ship', () => {
  const named = matches(
    read('src/style/typography.ts'),
    /'((?:Rubik|Caveat)-\w+)'/g,
  );
  expect(named.length).toBeGreaterThan(0);
  expect(info.UIAppFonts).toEqual(
    expect.arrayContaining(named.map(font => `${font}.ttf`)),
  );
});

test('a release refuses plain HTTP, and debug differs only in allowing it locally', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(infoFor('Debug')).toEqual({
    ...info,
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    },
  });
});

test('the app explains each permission that it uses, and names no other', () => {
  const reasons = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/\w/),
    NSLocalNetworkUsageDescription: expect.stringMatching(/\w/),
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/\w/),
  });
  expect(read('ios/Podfile')).toContain("setup_permissions(['Camera'])");
});

test('background fetch is declared', () => {
  expect(info.UIBackgroundModes).toEqual(['fetch']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.transistorsoft.fetch',
  ]);
});

test("the Podfile's scripts exist", () => {
  const scripts = matches(read('ios/Podfile'), /^node_require\('(.+)'\)/gm);
  expect(scripts).toHaveLength(2);
  expect(missing(scripts.map(script => inPackages(script)))).toEqual([]);
});

test('the privacy manifest declares no tracking', () => {
  const privacy = plist.parse(read('ios/RunningClub/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes.length).toBeGreaterThan(0);
});

test('the icon is 1024 pixels with no alpha, and the launch screen has its picture', () => {
  const png = readFileSync(inApp(ASSETS, 'AppIcon.appiconset/icon.png'));
  const RGB = 2;
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    RGB,
  ]);

  const storyboard = read('ios/RunningClub/LaunchScreen.storyboard');
  expect(XMLValidator.validate(storyboard)).toBe(true);
  const folder = `${ASSETS}/${matches(storyboard, / image="(\w+)"/g)}.imageset`;
  const { images } = JSON.parse(read(`${folder}/Contents.json`));
  expect(missing(images.map(image => inApp(folder, image.filename)))).toEqual(
    [],
  );
});

test.each(['Debug', 'Release'])(
  '%s has the names and version of the app',
  configuration => {
    expect(settingsFor(configuration)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'org.runningclub.app',
      MARKETING_VERSION: version,
    });
    expect(infoFor(configuration).CFBundleDisplayName).toBe(displayName);
    expect(read('ios/RunningClub/AppDelegate.swift')).toContain(
      `withModuleName: "${name}"`,
    );
  },
);

/** Entry 6 of a TrueType file's `name` table. */
function postScriptName(font) {
  const file = readFileSync(inApp('src/assets/fonts', font));
  const table = file.readUInt32BE(file.indexOf('name') + 8);
  const strings = table + file.readUInt16BE(table + 4);
  for (let entry = table + 6; entry < strings; entry += 12) {
    const isUtf16 = file.readUInt16BE(entry) === 3;
    if (isUtf16 && file.readUInt16BE(entry + 6) === 6) {
      const start = strings + file.readUInt16BE(entry + 10);
      return file
        .subarray(start, start + file.readUInt16BE(entry + 8))
        .swap16()
        .toString('utf16le');
    }
  }
}
