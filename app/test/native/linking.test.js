import {
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { inApp, inPackages, missing, runNode, scratchFolder } from './project';

jest.setTimeout(120_000);

const FIREBASE = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];
const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/RunningClub/GoogleService-Info.plist',
};
const ANDROID_ONLY = 'react-native-vision-camera-barcode-scanner';

const hasPodspec = name =>
  missing([inPackages(name)]).length === 0 &&
  readdirSync(inPackages(name)).some(file => file.endsWith('.podspec'));
const NATIVE_LIBRARIES = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasPodspec(name),
);

let workspace;
let app;

// A copy, so that Firebase's files can come and go without touching the checkout.
beforeEach(() => {
  workspace = scratchFolder();
  app = path.join(workspace, 'app');
  symlinkSync(inPackages(), path.join(workspace, 'node_modules'), 'junction');
  for (const part of [
    'android',
    'ios',
    'package.json',
    'react-native.config.js',
  ]) {
    cpSync(inApp(part), path.join(app, part), {
      recursive: true,
      filter: file =>
        !/^(Pods|build|\.cxx|\.gradle|google-services\.json|GoogleService-Info\.plist)$/.test(
          path.basename(file),
        ),
    });
  }
  symlinkSync(
    inApp('node_modules'),
    path.join(app, 'node_modules'),
    'junction',
  );
});
afterEach(() => rmSync(workspace, { recursive: true }));

const addFirebaseFile = platform =>
  writeFileSync(path.join(app, FIREBASE_FILES[platform]), '');
const autolink = () =>
  JSON.parse(runNode([inPackages('react-native/cli.js'), 'config'], app));
const linked = (config, platform) =>
  Object.values(config.dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map(({ name }) => name)
    .sort();
const allExcept = (...names) =>
  NATIVE_LIBRARIES.filter(name => !names.includes(name)).sort();

test("without Firebase's files, every other native library is linked", () => {
  const config = autolink();
  expect(config.project.android.packageName).toBe('org.runningclub.app');
  expect(config.project.ios.xcodeProject.name).toBe('RunningClub.xcodeproj');
  expect(linked(config, 'android')).toEqual(allExcept(...FIREBASE));
  expect(linked(config, 'ios')).toEqual(allExcept(...FIREBASE, ANDROID_ONLY));
});

test('Firebase is linked, with its own settings, on each platform that has its file', () => {
  addFirebaseFile('android');
  let config = autolink();
  expect(linked(config, 'android')).toEqual(allExcept());
  expect(linked(config, 'ios')).toEqual(allExcept(...FIREBASE, ANDROID_ONLY));

  addFirebaseFile('ios');
  config = autolink();
  expect(linked(config, 'ios')).toEqual(allExcept(ANDROID_ONLY));
  for (const name of FIREBASE) {
    const { android, ios } = config.dependencies[name].platforms;
    expect(missing([android.cmakeListsPath])).toEqual([]);
    expect(ios.scriptPhases).toHaveLength(1);
  }
});

test.each(['android', 'ios'])('codegen runs for %s', platform => {
  const output = path.join(workspace, 'generated');
  const script = inPackages(
    'react-native/scripts/generate-codegen-artifacts.js',
  );
  runNode(
    [
      script,
      '--path',
      app,
      '--targetPlatform',
      platform,
      '--outputPath',
      output,
    ],
    app,
  );

  const generated = readdirSync(output, { recursive: true }).join('\n');
  expect(generated).toMatch(/rnscreens/);
  expect(generated).toMatch(/RNPermissions/);
  expect(generated).not.toMatch(/RNFB/);
});

test.each(readdirSync(inApp('../patches')))('%s is applied', patch => {
  const sections = readFileSync(inApp('../patches', patch), 'utf8')
    .split(/^\+\+\+ b\//m)
    .slice(1);
  expect(sections.length).toBeGreaterThan(0);
  for (const section of sections) {
    const [file, ...lines] = section.split('\n');
    const source = readFileSync(inApp('..', file), 'utf8');
    for (const added of lines.filter(line => line.startsWith('+'))) {
      expect(source).toContain(added.slice(1));
    }
  }
});
