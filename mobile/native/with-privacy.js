const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** expo-notifications bundles Google's push client, and Crashlytics a session counter. */
const withoutVendorCalls = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const flag of ['messaging_auto_init', 'analytics_collection', 'sessions']) {
      addMetaDataItemToMainApplication(application, `firebase_${flag}_enabled`, 'false');
    }
    return mod;
  });

/** Notifications are local, so Apple's push service is never used. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Only up to Android 9 does the camera need shared storage. */
const withStorageForOldCameras = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $ } of mod.modResults.manifest['uses-permission']) {
      if (!$['android:name'].endsWith('WRITE_EXTERNAL_STORAGE')) continue;
      Object.assign($, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    }
    return mod;
  });

const LAUNCHED = '    return super.application(application, didFinishLaunchingWithOptions';
const NO_BACKUP = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }

`;

/** iOS would copy the files of drafts to iCloud. AsyncStorage already keeps itself out. */
const withoutDocumentBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const contents = mod.modResults.contents.replace(NO_BACKUP, '');
    if (!contents.includes(LAUNCHED)) throw new Error('AppDelegate.swift has changed its shape.');
    mod.modResults.contents = contents.replace(LAUNCHED, NO_BACKUP + LAUNCHED);
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withoutVendorCalls,
    withoutPushEntitlement,
    withStorageForOldCameras,
    withoutDocumentBackup,
  ]);
