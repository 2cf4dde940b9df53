// Exports the iOS and Android release bundles, and fails if either contains a module from dev/.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_OPTION =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

function listBundledModules(platform) {
  const metadata = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  return JSON.parse(fs.readFileSync(`${bundlePath}.map`)).sources;
}

execSync(
  `expo export --platform ios --platform android --source-maps ${BYTECODE_OPTION} --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
  },
);

for (const platform of ['ios', 'android']) {
  const modules = listBundledModules(platform);
  if (!modules.includes('/src/App.js')) {
    throw new Error(
      `The ${platform} source map lacks /src/App.js, so its paths cannot be checked.`,
    );
  }
  const devModules = modules.filter((modulePath) => modulePath.startsWith('/dev/'));
  if (devModules.length > 0) {
    throw new Error(`The ${platform} bundle contains dev/ modules: ${devModules.join(', ')}`);
  }
}
