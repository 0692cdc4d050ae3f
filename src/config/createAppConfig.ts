import type {AppConfig} from '../types/appConfig';

/** The contents of portico.config.json. */
interface BuildSettings {
  releaseServerUrl: string;
  debugServerUrl: string;
}

const ORIGIN_PATTERN = /^(https?):\/\/(?:[a-zA-Z\d.-]+|\[[a-fA-F\d:]+\])(?::\d{1,5})?$/;
const ALLOWED_SCHEMES = {debug: ['http', 'https'], release: ['https']};

export function createAppConfig(settings: BuildSettings, buildType: 'debug' | 'release'): AppConfig {
  const settingName = `${buildType}ServerUrl` as const;
  const serverUrl = settings[settingName].replace(/\/$/, '');
  const scheme = ORIGIN_PATTERN.exec(serverUrl)?.[1];
  if (!scheme || !ALLOWED_SCHEMES[buildType].includes(scheme)) {
    throw new Error(
      `${settingName} ("${serverUrl}") in portico.config.json must be an ${ALLOWED_SCHEMES[buildType].join(' or ')} ` +
        'origin without a path, such as https://portico.example.com',
    );
  }
  return {serverUrl};
}
