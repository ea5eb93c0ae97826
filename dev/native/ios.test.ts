import {existsSync, readdirSync} from 'node:fs';
import {dirname, join} from 'node:path';

import plist from 'plist';
import xcode from 'xcode';

import {findElements, findMatches, findPaths, readText} from './projectFiles';

const ASSET_CATALOG = 'ios/Vetiver/Images.xcassets';
const FONT_FILE_NAMES = readdirSync('src/assets/fonts');
const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readPurposeStrings = language => {
  const text = readText(`ios/Vetiver/${language}.lproj/InfoPlist.strings`);
  const matches = [...text.matchAll(/^"(\w+)" = "([^"]+)";$/gm)];
  return Object.fromEntries(matches.map(([, key, value]) => [key, value]));
};

describe('Info.plist', () => {
  const info = plist.parse(readText('ios/Vetiver/Info.plist'));

  test('has purpose strings for exactly the permissions that the app uses', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(PURPOSE_KEYS);
  });

  test.each(['en', 'es'])('has every purpose string in %s', language => {
    expect(Object.keys(readPurposeStrings(language))).toEqual(PURPOSE_KEYS);
  });

  test('falls back to the English purpose strings', () => {
    expect(info).toMatchObject(readPurposeStrings('en'));
  });

  test('has no exception to App Transport Security', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
  });

  test('handles vetiver:// links', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['vetiver']);
  });

  test('lets the dialer ask whether the device can make calls', () => {
    expect(info.LSApplicationQueriesSchemes).toEqual(['tel']);
  });

  test('registers the icon font and every text font', () => {
    expect(info.UIAppFonts).toEqual([
      'MaterialDesignIcons.ttf',
      ...FONT_FILE_NAMES,
    ]);
  });
});

describe('Xcode project', () => {
  const project = xcode
    .project('ios/Vetiver.xcodeproj/project.pbxproj')
    .parseSync();

  test('every referenced source file exists', () => {
    const sourcePaths = Object.values(project.pbxFileReferenceSection())
      .filter(reference => reference.sourceTree === '"<group>"')
      .map(reference => join('ios', reference.path.replaceAll('"', '')))
      // CocoaPods generates these.
      .filter(path => !path.includes('Target Support Files'));

    expect(sourcePaths).toContain('ios/Vetiver/AppDelegate.swift');
    expect(sourcePaths.filter(existsSync)).toEqual(sourcePaths);
  });

  test.each(['InfoPlist.strings', 'PrivacyInfo.xcprivacy', ...FONT_FILE_NAMES])(
    'copies %s into the app',
    fileName => {
      const {files} = project.pbxResourcesBuildPhaseObj();

      expect(files.map(file => file.comment)).toContain(
        `${fileName} in Resources`,
      );
    },
  );
});

test('every image in the asset catalog exists', () => {
  const imagePaths = findPaths(ASSET_CATALOG, /Contents\.json$/).flatMap(
    path => {
      const {images = []} = JSON.parse(readText(path));
      return images.map(image => join(dirname(path), image.filename));
    },
  );

  expect(imagePaths.sort()).toEqual(findPaths(ASSET_CATALOG, /\.png$/).sort());
});

test.each([
  ['image', 'imageset'],
  ['namedColor', 'colorset'],
])("the launch screen's %s is in the asset catalog", (tagName, extension) => {
  const [element] = findElements(
    'ios/Vetiver/LaunchScreen.storyboard',
    tagName,
  );

  expect(readdirSync(ASSET_CATALOG)).toContain(
    `${element.getAttribute('name')}.${extension}`,
  );
});

test('the privacy manifest declares no tracking', () => {
  const manifest = plist.parse(readText('ios/Vetiver/PrivacyInfo.xcprivacy'));

  expect(manifest.NSPrivacyTracking).toBe(false);
});

test('the Podfile compiles a handler for each permission that the app requests', () => {
  expect(
    findMatches('ios/Podfile', /setup_permissions\(%w\[(.+)\]\)/g),
  ).toEqual(['Camera LocationWhenInUse Notifications PhotoLibrary']);
});
