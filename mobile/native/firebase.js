const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const found = Object.values(files).filter((file) => existsSync(join(module.path, '..', file)));

if (found.length === 1) {
  throw new Error(`Crash reports need both ${files.android} and ${files.ios}; only one is here.`);
}

/** The operator's Firebase files. Without them, Firebase is left out of the build. */
exports.firebaseFiles = found.length > 0 ? files : undefined;
