import {existsSync} from 'node:fs';
import {basename, parse} from 'node:path';

import packageJson from '../../package.json';
import {darkColors, lightColors} from '../../src/theme/colors';
import {findElements, findMatches, findPaths} from './projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const XML_PATHS = findPaths('android/app/src/main', /\.xml$/);

const getPermissionName = element =>
  element.getAttribute('android:name').replace('android.permission.', '');

/** The resources that the file at `path` defines, as `type/name`. */
const listResources = path => {
  const {dir, name} = parse(path);
  const [type] = basename(dir).split('-');
  return type === 'values'
    ? findElements(path, '*').map(
        element => `${element.tagName}/${element.getAttribute('name')}`,
      )
    : [`${type}/${name}`];
};

describe('manifest', () => {
  const permissions = findElements(MANIFEST_PATH, 'uses-permission');
  const [application] = findElements(MANIFEST_PATH, 'application');

  test('requests exactly the permissions that the app uses', () => {
    const requestedNames = permissions
      .filter(element => element.getAttribute('tools:node') !== 'remove')
      .map(getPermissionName);

    expect(requestedNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('requests or removes each permission that a package merges in', () => {
    const mergedNames = Object.keys(packageJson.dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(path => findElements(path, 'uses-permission'))
      .map(getPermissionName);

    expect(mergedNames).not.toEqual([]);
    expect(permissions.map(getPermissionName)).toEqual(
      expect.arrayContaining(mergedNames),
    );
  });

  test('leaves cleartext traffic to the build type', () => {
    expect(application.getAttribute('android:usesCleartextTraffic')).toBe(
      '${usesCleartextTraffic}',
    );
  });

  test('disables backup', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test('does not mirror the layout on a right-to-left phone', () => {
    expect(application.getAttribute('android:supportsRtl')).toBe('false');
  });

  test('handles vetiver:// links', () => {
    const data = application.getElementsByTagName('data').item(0);

    expect(data.getAttribute('android:scheme')).toBe('vetiver');
  });
});

describe('resources', () => {
  test.each(XML_PATHS)('%s parses', path => {
    expect(findElements(path, '*')).not.toHaveLength(0);
  });

  test('every referenced resource exists', () => {
    const references = XML_PATHS.flatMap(path =>
      findMatches(path, /@(\w+\/\w+)/g),
    );
    // AppCompat defines the resources named abc_*.
    const appReferences = references.filter(name => !name.includes('/abc_'));

    expect(
      findPaths(RESOURCE_DIRECTORY, /\.(png|xml)$/).flatMap(listResources),
    ).toEqual(expect.arrayContaining(appReferences));
  });

  test('a device transfer excludes every storage domain', () => {
    const [rules] = findElements(
      `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
      'device-transfer',
    );
    const domains = Array.from(rules.getElementsByTagName('exclude'), element =>
      element.getAttribute('domain'),
    );

    expect(domains).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  test.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])('the colors in %s match the theme', (directory, themeColors) => {
    const entries = findElements(
      `${RESOURCE_DIRECTORY}/${directory}/colors.xml`,
      'color',
    ).map(element => [element.getAttribute('name'), element.textContent]);

    expect(themeColors).toMatchObject(Object.fromEntries(entries));
  });

  test.each([
    `${RESOURCE_DIRECTORY}/drawable/ic_launcher_foreground.xml`,
    `${RESOURCE_DIRECTORY}/drawable/ic_notification.xml`,
    `${RESOURCE_DIRECTORY}/drawable/splash_logo.xml`,
    'src/assets/logo.svg',
  ])('%s has the paths of the Logo component', path => {
    const pathDataPattern = /"(M[^"]+Z)"/g;

    expect(findMatches(path, pathDataPattern)).toEqual(
      findMatches('src/components/Logo.tsx', pathDataPattern),
    );
  });

  test.each(findPaths('src/assets/fonts', /\.ttf$/))('%s is linked', path => {
    expect(
      existsSync(`android/app/src/main/assets/fonts/${basename(path)}`),
    ).toBe(true);
  });
});
