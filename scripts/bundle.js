// Builds the Android and iOS release bundles, compiles them to Hermes bytecode
// and checks their size. Gradle and Xcode build their own bundles for the stores.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 5 * BYTES_PER_MEGABYTE;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const apiUrl = process.env.MARU_API_URL ?? 'https://maru.example';
const projectDirectory = path.resolve(__dirname, '..');
const reactNativeDirectory = path.dirname(
  require.resolve('react-native/package.json'),
);

function runCommand(executablePath, commandArguments) {
  const { error, status, signal } = spawnSync(
    executablePath,
    commandArguments,
    {
      cwd: projectDirectory,
      env: { ...process.env, MARU_API_URL: apiUrl },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${executablePath} ${commandArguments.join(' ')} exited with ${status ?? signal}`,
    );
  }
}

function buildBundle(platform) {
  const outputDirectory = path.join(projectDirectory, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  runCommand(process.execPath, [
    path.join(reactNativeDirectory, 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also pass unminified source to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function compileBytecode(bundlePath) {
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    { paths: [reactNativeDirectory] },
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function checkBytecodeSize(bytecodePath) {
  const relativePath = path.relative(projectDirectory, bytecodePath);
  const byteCount = fs.statSync(bytecodePath).size;
  console.log(`${relativePath}: ${formatMegabytes(byteCount)}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${relativePath} (${byteCount} bytes) exceeds MAX_BYTECODE_BYTES (${MAX_BYTECODE_BYTES})`,
    );
  }
}

try {
  for (const platform of ['android', 'ios']) {
    const bundlePath = buildBundle(platform);
    const bytecodePath = compileBytecode(bundlePath);
    checkBytecodeSize(bytecodePath);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
