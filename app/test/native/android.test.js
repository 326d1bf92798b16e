import { readdirSync } from 'node:fs';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { displayName, name } from '../../app.json';
import { inApp, inPackages, matches, missing, read } from './project';

const MAIN = 'android/app/src/main';
const filesUnder = folder =>
  readdirSync(inApp(folder), { recursive: true }).filter(file =>
    /\.\w+$/.test(file),
  );
const xmlFiles = filesUnder(MAIN).filter(file => file.endsWith('.xml'));

const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(read(`${MAIN}/AndroidManifest.xml`));

test.each(xmlFiles)('%s is well formed', file => {
  expect(XMLValidator.validate(read(`${MAIN}/${file}`))).toBe(true);
});

test.each([
  ['android', 'settings.gradle'],
  ['android', 'build.gradle'],
  ['android/app', 'build.gradle'],
])('the paths in %s/%s exist', (folder, file) => {
  const paths = matches(read(`${folder}/${file}`), /["'](\.\.\/[^"']+)["']/g);
  expect(paths.length).toBeGreaterThan(0);
  expect(missing(paths.map(path => inApp(folder, path)))).toEqual([]);
});

test('every resource that is named exists', () => {
  const sources = xmlFiles.map(file => read(`${MAIN}/${file}`)).join('\n');
  const defined = [
    ...filesUnder(`${MAIN}/res`).map(file =>
      file.replace(/(-[\w-]+)?[\\/](\w+)\.\w+$/, '/$2'),
    ),
    ...[...sources.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, type, id]) => `${type}/${id}`,
    ),
  ];
  const smallIcon = matches(
    read('src/device/notifications/notifier.ts'),
    /smallIcon: '(\w+)'/g,
  );
  // AppCompat supplies those that start with abc_.
  const named = matches(sources, /@(\w+\/(?!abc_)\w+)/g);
  expect(defined).toEqual(
    expect.arrayContaining([...named, `drawable/${smallIcon}`]),
  );
});

test('the app asks only for the permissions that it uses', () => {
  const kept = manifest['uses-permission']
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name.replace('android.permission.', ''));
  expect(kept.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("each permission in a library's manifest is either kept or removed by ours", () => {
  const merged = Object.keys(require('../../package.json').dependencies)
    .map(library => inPackages(library, 'android/src/main/AndroidManifest.xml'))
    .filter(file => missing([file]).length === 0)
    .flatMap(file =>
      matches(read(file), /<uses-permission\s+android:name="([^"]+)"/g),
    );
  expect(merged.length).toBeGreaterThan(0);
  expect(
    manifest['uses-permission'].map(permission => permission.name),
  ).toEqual(expect.arrayContaining(merged));
});

test('a release has no backup, no plain HTTP and no debug key', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    // React Native's Gradle plugin sets this to false for a release.
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
  expect(read('android/app/build.gradle')).not.toMatch(
    /signingConfigs\.debug|debug\.keystore/,
  );
});

test('the names agree with app.json', () => {
  expect(read(`${MAIN}/java/org/runningclub/app/MainActivity.kt`)).toContain(
    `= "${name}"`,
  );
  expect(read(`${MAIN}/res/values/strings.xml`)).toContain(`>${displayName}<`);
});

test("Firebase's Gradle plugins are the versions that its library expects", () => {
  const { android } = JSON.parse(
    read(inPackages('@react-native-firebase/app/package.json')),
  ).sdkVersions;
  const script = read('android/build.gradle');
  expect(script).toContain(
    `google-services:${android.gmsGoogleServicesGradle}"`,
  );
  expect(script).toContain(
    `crashlytics-gradle:${android.firebaseCrashlyticsGradle}"`,
  );
});
