/** Checks the values that the JavaScript and the native projects must share. */
import {readFileSync} from 'node:fs';

import {fonts} from '@/constants/fonts';
import {PACK_DIRECTORY} from '@/constants/regions';

import {name as appName} from '../../app.json';
import {version} from '../../package.json';

const ANDROID_DIRECTORY = 'android/app/src/main';
const XCODE_PROJECT_PATH = 'ios/CabinAtlas.xcodeproj/project.pbxproj';

function readText(path) {
  return readFileSync(path, 'utf8');
}

it.each([
  `${ANDROID_DIRECTORY}/java/app/cabinatlas/MainActivity.kt`,
  'ios/CabinAtlas/SceneDelegate.swift',
])('%s starts the registered component', path => {
  expect(readText(path)).toContain(`"${appName}"`);
});

it('both projects have the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(
    readText(XCODE_PROJECT_PATH).match(/(?<=MARKETING_VERSION = )[^;]+/g),
  ).toEqual([version, version]);
});

it.each(Object.values(fonts))('iOS bundles and registers %s', font => {
  expect(readText(XCODE_PROJECT_PATH)).toContain(
    `${font}.ttf in Resources */,`,
  );
  expect(readText('ios/CabinAtlas/Info.plist')).toContain(
    `<string>${font}.ttf</string>`,
  );
});

it.each(['backup_rules', 'data_extraction_rules'])(
  '%s.xml excludes the pack directory',
  name => {
    expect(readText(`${ANDROID_DIRECTORY}/res/xml/${name}.xml`)).toContain(
      `<exclude domain="file" path="${PACK_DIRECTORY}" />`,
    );
  },
);

it('Android requests only the permissions that the app needs', () => {
  const manifest = readText(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);

  expect(manifest.match(/(?<="android\.permission\.)\w+(?=" \/>)/g)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    // react-native-sensitive-info queries biometric support on every write.
    'USE_BIOMETRIC',
  ]);
});
