// Runs every step of a release build that needs neither the Android SDK nor Xcode.
import {rmSync} from 'node:fs';
import {checkAutolinking, checkCodegen} from './phoneBuild/nativeModules';
import {OUTPUT_DIRECTORY, PLATFORMS} from './phoneBuild/reactNativeCli';
import {checkReleaseBundle} from './phoneBuild/releaseBundle';
import {runScript} from './runScript';

runScript(() => {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  checkAutolinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform);
    checkReleaseBundle(platform);
  }
});
