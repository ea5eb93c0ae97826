import {existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import appJson from '../../app.json';
import packageJson from '../../package.json';
import {findPaths, readText, runReactNativeCli} from './projectFiles';

const NATIVE_PACKAGE_NAMES = Object.keys(packageJson.dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);

describe('autolinking', () => {
  const {dependencies} = JSON.parse(runReactNativeCli('config'));

  test.each(['android', 'ios'])(
    'finds every native package on %s',
    platform => {
      const linkedNames = Object.keys(dependencies).filter(
        name => dependencies[name].platforms[platform],
      );

      expect(linkedNames.sort()).toEqual(NATIVE_PACKAGE_NAMES);
    },
  );

  test('uploads iOS symbols only when the Firebase file exists', () => {
    const {ios} = dependencies['@react-native-firebase/crashlytics'].platforms;

    expect(ios.scriptPhases.length > 0).toBe(
      existsSync('ios/GoogleService-Info.plist'),
    );
  });
});

describe('codegen', () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'codegen-'));
  afterAll(() => rmSync(outputDirectory, {recursive: true}));

  test('generates the method that ScreenPrivacyModule overrides', () => {
    runReactNativeCli('codegen', '--outputPath', outputDirectory);

    const [specPath] = findPaths(outputDirectory, /ScreenPrivacySpec\.java$/);
    expect(readText(specPath)).toContain(
      'void setContentHiddenInRecents(boolean isHidden)',
    );
  });
});

test.each(readdirSync('patches'))('%s is for the pinned version', fileName => {
  const [, name, version] = fileName.match(/^(.+)\+(.+)\.patch$/);

  expect(packageJson.dependencies[name.replace('+', '/')]).toBe(version);
});

test('the app shows the version that the native builds use', () => {
  expect(appJson.version).toBe(packageJson.version);
});
