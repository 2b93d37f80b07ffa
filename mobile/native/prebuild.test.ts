import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const mobile = join(import.meta.dirname, '..');
const IOS = 'ios/GovernmentProcedures';
const scratch = mkdtempSync(join(tmpdir(), 'govproc-prebuild-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** Generates the native projects in a copy of the app. No SDK is needed for that. */
async function prebuild(name, extraFiles = {}) {
  const cwd = join(scratch, name);
  const own =
    /^(node_modules|android|ios|\.expo|\.env|google-services\.json|GoogleService-Info\.plist)$/;
  for (const entry of readdirSync(mobile).filter((entry) => !own.test(entry))) {
    cpSync(join(mobile, entry), join(cwd, entry), { recursive: true });
  }
  symlinkSync(join(mobile, '../node_modules'), join(cwd, 'node_modules'));
  for (const [file, content] of Object.entries(extraFiles)) writeFileSync(join(cwd, file), content);
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_BASE_URL: 'https://procedures.example.org/api',
  };
  const node = async (...args) =>
    (await promisify(execFile)(process.execPath, args, { cwd, env })).stdout;
  await node(
    'node_modules/expo/bin/cli',
    'prebuild',
    '--no-install',
    '--template',
    './node_modules/expo/template.tgz',
  );
  const linked = await node(
    'node_modules/expo/bin/autolinking',
    'react-native-config',
    '--json',
    '--platform',
    'android',
  );
  return {
    read: (path) => readFileSync(join(cwd, path), 'utf8'),
    has: (path) => existsSync(join(cwd, path)),
    linked: Object.keys(JSON.parse(linked).dependencies),
  };
}

test('the installed date picker names no module provider, which would stop iOS at launch', () => {
  const manifest = join(mobile, '../node_modules/react-native-date-picker/package.json');
  expect(JSON.parse(readFileSync(manifest, 'utf8')).codegenConfig.ios).toEqual({
    componentProvider: { RNDatePicker: 'RNDatePicker' },
  });
});

describe('the native projects', () => {
  let project, manifest, plist;
  beforeAll(async () => {
    project = await prebuild('plain');
    manifest = project.read('android/app/src/main/AndroidManifest.xml');
    plist = project.read(`${IOS}/Info.plist`).replace(/>\s+</g, '><');
  }, 180_000);

  test('Android asks only for what is used, and removes what libraries add', () => {
    const permissions = (removed) =>
      manifest
        .match(/<uses-permission [^>]+>/g)
        .filter((tag) => tag.includes('tools:node="remove"') === removed)
        .map((tag) => tag.match(/\.(\w+)"/)[1])
        .sort();
    expect(permissions(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest).toMatch(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
    expect(permissions(true)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'AD_ID',
      'READ_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CALENDAR',
    ]);
  });

  test('nothing is backed up, sent in clear, or sent to a push vendor', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules=');
    expect(manifest).toContain('android:usesCleartextTraffic="false"');
    expect(manifest).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
    expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(project.read(`${IOS}/AppDelegate.swift`)).toContain('isExcludedFromBackup = true');
    expect(project.read(`${IOS}/GovernmentProcedures.entitlements`)).not.toContain(
      'aps-environment',
    );
  });

  test('iOS gives each reason in both languages, and has none for what is not used', () => {
    const keys = plist.match(/NS\w+UsageDescription/g);
    expect(keys).toEqual(
      expect.arrayContaining([
        'NSCameraUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSFaceIDUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
      ]),
    );
    expect(plist).not.toMatch(/Microphone|LocationAlways|UserTracking|<string>location<|Allow \$/);
    for (const language of ['en', 'es']) {
      const strings = project.read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`);
      expect(keys.filter((key) => !strings.includes(key))).toEqual([]);
    }
  });

  test('icon, splash screen, links, storage room and the privacy manifest are in place', () => {
    const expected = [
      'android/app/src/main/res/mipmap-xxhdpi/ic_launcher_foreground.webp',
      'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
      `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
      `${IOS}/Images.xcassets/SplashScreenLogo.imageset`,
    ];
    expect(expected.filter((path) => !project.has(path))).toEqual([]);
    expect(manifest).toContain('android:scheme="govproc"');
    expect(manifest).toContain('android:host="procedures.example.org"');
    expect(plist).toContain('<string>govproc</string>');
    expect(project.read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
    expect(project.read(`${IOS}/PrivacyInfo.xcprivacy`)).toMatch(
      /NSPrivacyTracking<\/key>\s*<false/,
    );
  });

  test('Firebase is linked only when the operator supplies its files', async () => {
    expect(project.linked).toContain('react-native-svg');
    expect(project.linked.join()).not.toContain('firebase');
    const withFirebase = await prebuild('firebase', {
      'google-services.json': '{}',
      'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
    });
    expect(withFirebase.linked).toContain('@react-native-firebase/crashlytics');
    expect(withFirebase.read('android/app/build.gradle')).toContain(
      'com.google.firebase.crashlytics',
    );
    expect(withFirebase.read(`${IOS}/AppDelegate.swift`)).toContain('FirebaseApp.configure()');
  }, 180_000);
});
