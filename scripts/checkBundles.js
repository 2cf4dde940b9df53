// Exports the iOS and Android release bundles, and fails if either contains a module from dev/ or
// exceeds the size limit.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_SIZE_MB = 7;
// The Hermes compiler has no build for Linux on Arm.
const HAS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');
const BYTECODE_OPTION = HAS_BYTECODE ? '' : '--no-bytecode';

function getBundlePath(platform) {
  const metadata = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

function checkModules(platform) {
  const modules = JSON.parse(fs.readFileSync(`${getBundlePath(platform)}.map`)).sources;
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

function checkBytecodeSize(platform) {
  const sizeMb = fs.statSync(getBundlePath(platform)).size / 1_000_000;
  const summary = `The ${platform} bytecode is ${sizeMb.toFixed(2)} MB; the limit is ${MAX_BYTECODE_SIZE_MB} MB.`;
  if (sizeMb > MAX_BYTECODE_SIZE_MB) throw new Error(summary);
  console.log(summary);
}

execSync(
  `expo export --platform ios --platform android --source-maps ${BYTECODE_OPTION} --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: 'inherit' },
);

for (const platform of ['ios', 'android']) {
  checkModules(platform);
  if (HAS_BYTECODE) checkBytecodeSize(platform);
}
