// Starts the server's dev entry and Expo together. With --server-only, starts the server alone.
const { spawn, spawnSync } = require('node:child_process');
const { networkInterfaces } = require('node:os');

const { DISPLAY, WAYLAND_DISPLAY, PORT = '8000', RCT_METRO_PORT = '8081' } = process.env;
const PYTHON_ARGUMENTS = ['-C', 'server', 'run', 'python'];

const children = [];

// Ctrl-C already reaches every child, and uvicorn skips its shutdown on a second SIGINT.
function stopChildren() {
  children.forEach((child) => child.kill('SIGTERM'));
}

function startChild(command, commandArguments, environment) {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode;
    stopChildren();
  });
  children.push(child);
}

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

function startExpo() {
  console.log(`Browser: http://localhost:${RCT_METRO_PORT}`);
  console.log(`Phone:   http://${getLanAddress()}:${RCT_METRO_PORT}, in a development build`);

  const isHeadless = process.platform === 'linux' && !DISPLAY && !WAYLAND_DISPLAY;
  const expoArguments = ['start', 'dev', '--dev-client', '--port', RCT_METRO_PORT];
  startChild(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    EXPO_PUBLIC_API_PORT: PORT,
    // Nothing here needs Expo's web services, so the command also works without internet access.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // React Native DevTools is a desktop application and cannot start without a display.
    EXPO_UNSTABLE_HEADLESS: isHeadless ? '1' : '0',
  });
}

if (spawnSync('poetry', [...PYTHON_ARGUMENTS, '-c', 'import fastapi']).status !== 0) {
  console.error("The server's packages are missing. With Poetry 2, run: poetry -C server install");
  process.exit(1);
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

startChild('poetry', [...PYTHON_ARGUMENTS, '-m', 'dev'], { PORT });
if (!process.argv.includes('--server-only')) {
  startExpo();
}
