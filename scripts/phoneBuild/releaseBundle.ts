import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {OUTPUT_DIRECTORY, runReactNativeCli, type Platform} from './reactNativeCli';

const MAX_BYTECODE_SIZE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e|scripts|server)[\\/]|^src[\\/].*\.test\.tsx?$/;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Uses the options that Gradle and Xcode pass. */
function buildBundle(platform: Platform, bundlePath: string): void {
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': path.dirname(bundlePath),
  });
}

function checkBundleContents(bundlePath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentPaths = sources
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentPaths.join(', ')}`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes('--color-brand')) {
    throw new Error(`${bundlePath} lacks the style sheet compiled from global.css`);
  }
}

/** Returns the size of the bytecode, in bytes. */
function buildBytecode(bundlePath: string): number {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

export function checkReleaseBundle(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}/index.bundle`;
  buildBundle(platform, bundlePath);
  checkBundleContents(bundlePath);
  const sizeBytes = buildBytecode(bundlePath);
  if (sizeBytes > MAX_BYTECODE_SIZE_BYTES) {
    throw new Error(`${platform} bytecode (${sizeBytes} bytes) exceeds the limit of ${MAX_BYTECODE_SIZE_BYTES} bytes`);
  }
  console.log(`${platform}: Hermes bytecode is ${sizeBytes} bytes, of at most ${MAX_BYTECODE_SIZE_BYTES}`);
}
