import {execFileSync} from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT_DIRECTORY = 'build/phone';

/** Returns the command's standard output. Throws, with its standard error, when the command fails. */
export function runReactNativeCli(command: string, options: Record<string, string> = {}): string {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, [require.resolve('react-native/cli.js'), command, ...optionArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
