// Gradle and Xcode run this before a release build, so that a wrong server address fails the build instead of the app.
import buildSettings from '../portico.config.json';
import {createAppConfig} from '../src/config/createAppConfig';
import {runScript} from './runScript';

runScript(() => console.log(`Release server: ${createAppConfig(buildSettings, 'release').serverUrl}`));
