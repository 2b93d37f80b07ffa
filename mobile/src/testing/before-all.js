const { execSync } = require('node:child_process');
const startServer = require('./start-server');

module.exports = async (config) => {
  for (const os of ['ios', 'android']) {
    process.env[`STYLE_SHEET_${os}`] = execSync('npx tailwindcss -i src/theme/global.css', {
      cwd: config.rootDir,
      env: { ...process.env, NATIVEWIND_OS: os },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }
  await startServer(config);
};
