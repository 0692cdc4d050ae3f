import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {OUTPUT_DIRECTORY, PLATFORMS, runReactNativeCli, type Platform} from './reactNativeCli';

type PlatformConfigs = Partial<Record<Platform, object | null>>;

interface CliConfig {
  project: PlatformConfigs;
  dependencies: Record<string, {platforms: PlatformConfigs} | undefined>;
}

const LIBRARY_NAMES = Object.keys(dependencies).filter(name => name !== 'react-native');

function hasNativeCode(libraryName: string, platform: Platform): boolean {
  const directory = `node_modules/${libraryName}`;
  return platform === 'ios'
    ? readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
    : existsSync(`${directory}/android/src`);
}

function getCodegenName(libraryName: string): string | undefined {
  const {codegenConfig} = JSON.parse(readFileSync(`node_modules/${libraryName}/package.json`, 'utf8'));
  return codegenConfig?.includesGeneratedCode ? undefined : codegenConfig?.name;
}

export function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(runReactNativeCli('config'));
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`react-native config finds no ${platform} project`);
    }
    const nativeLibraryNames = LIBRARY_NAMES.filter(name => hasNativeCode(name, platform));
    const unlinkedNames = nativeLibraryNames.filter(name => !config.dependencies[name]?.platforms[platform]);
    if (unlinkedNames.length > 0) {
      throw new Error(`${platform} does not autolink ${unlinkedNames.join(', ')}`);
    }
    console.log(`${platform}: ${nativeLibraryNames.length} native libraries are autolinked`);
  }
}

export function checkCodegen(platform: Platform): void {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}/codegen`;
  runReactNativeCli('codegen', {platform, outputPath});
  const generatedPaths = readdirSync(outputPath, {recursive: true, encoding: 'utf8'});
  const codegenNames = LIBRARY_NAMES.filter(name => hasNativeCode(name, platform)).flatMap(
    name => getCodegenName(name) ?? [],
  );
  const missingNames = codegenNames.filter(name => !generatedPaths.some(generatedPath => generatedPath.includes(name)));
  if (missingNames.length > 0) {
    throw new Error(`${platform} codegen wrote nothing for ${missingNames.join(', ')}`);
  }
  console.log(`${platform}: codegen covers ${codegenNames.length} libraries`);
}
