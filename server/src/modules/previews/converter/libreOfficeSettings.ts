import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

const MANUAL_PROXY_TYPE = 2;
const HIGHEST_MACRO_SECURITY_LEVEL = 3;
// Writer and Calc number the same choice differently.
const WRITER_NEVER_UPDATE_LINKS = 0;
const CALC_NEVER_UPDATE_LINKS = 1;

type Settings = Record<string, Record<string, string | number | boolean>>;

/** By default LibreOffice embeds the local images and fetches the URLs that a document links to. */
export function createRestrictiveSettings(proxyPort: number): Settings {
  return {
    'Office.Common/Security/Scripting': {
      DisableMacrosExecution: true,
      MacroSecurityLevel: HIGHEST_MACRO_SECURITY_LEVEL,
      BlockUntrustedRefererLinks: true,
    },
    'Office.Writer/Content/Update': {Link: WRITER_NEVER_UPDATE_LINKS},
    'Office.Calc/Content/Update': {Link: CALC_NEVER_UPDATE_LINKS},
    // The list of recent documents would keep their thumbnails in the profile.
    'Office.Common/History': {PickListSize: 0},
    // Some import filters fetch linked images in spite of the settings above.
    'Inet/Settings': {
      ooInetProxyType: MANUAL_PROXY_TYPE,
      ooInetNoProxy: '',
      ooInetHTTPProxyName: '127.0.0.1',
      ooInetHTTPProxyPort: proxyPort,
      ooInetHTTPSProxyName: '127.0.0.1',
      ooInetHTTPSProxyPort: proxyPort,
      ooInetFTPProxyName: '127.0.0.1',
      ooInetFTPProxyPort: proxyPort,
    },
  };
}

function serialiseSettings(settings: Settings): string {
  const items = Object.entries(settings).flatMap(([group, values]) =>
    Object.entries(values).map(
      ([name, value]) =>
        `<item oor:path="/org.openoffice.${group}"><prop oor:name="${name}" oor:op="fuse"><value>${value}</value></prop></item>`,
    ),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
${items.join('\n')}
</oor:items>`;
}

export async function writeLibreOfficeSettings(profileDirectory: string, settings: Settings): Promise<void> {
  const userDirectory = path.join(profileDirectory, 'user');
  await mkdir(userDirectory, {recursive: true});
  await writeFile(path.join(userDirectory, 'registrymodifications.xcu'), serialiseSettings(settings));
}
