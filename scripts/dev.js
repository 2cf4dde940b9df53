// Starts the server's dev entry and Expo together. With --server-only, starts the server alone.
const { spawnSync } = require('node:child_process');

const { concurrently } = require('concurrently');

const { DISPLAY, WAYLAND_DISPLAY } = process.env;
const { HOST = '0.0.0.0', PORT = '8000', RCT_METRO_PORT = '8081' } = process.env;
const isServerOnly = process.argv.includes('--server-only');
const isHeadless = process.platform === 'linux' && !DISPLAY && !WAYLAND_DISPLAY;

const serverCommand = { command: 'poetry -C server run python -m dev', env: { HOST, PORT } };
const expoCommand = {
  command: `expo start dev --dev-client --port ${RCT_METRO_PORT}`,
  env: {
    EXPO_PUBLIC_API_PORT: PORT,
    // Nothing here needs Expo's web services, so the command also works without internet access.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // React Native DevTools is a desktop application and cannot start without a display.
    EXPO_UNSTABLE_HEADLESS: isHeadless ? '1' : '0',
  },
};

function hasServerPackages() {
  return spawnSync('poetry -C server run python -c "import fastapi"', { shell: true }).status === 0;
}

if (!hasServerPackages()) {
  console.error("The server's packages are missing. With Poetry 2, run: poetry -C server install");
  process.exit(1);
}

if (!isServerOnly) {
  console.log(`Browser: http://localhost:${RCT_METRO_PORT}`);
  console.log("Phone:   scan Expo's QR code with a development build, on the same network");
}

concurrently(isServerOnly ? [serverCommand] : [serverCommand, expoCommand], {
  raw: true,
  killOthersOn: ['success', 'failure'],
}).result.catch(() => {
  process.exitCode = 1;
});
