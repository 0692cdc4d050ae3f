import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {generate} from 'selfsigned';
import {vi} from 'vitest';
import {TEST_PASSWORD} from '../../dev/settings.ts';
import {findFreePort} from '../../dev/findFreePort.ts';

const WEB_DIRECTORY = process.env.SIMPLESAMLPHP_WEB_DIRECTORY ?? '/usr/share/simplesamlphp/www';

async function writeConfiguration(directory, url, {serviceProviderMetadata, attributesByUsername}) {
  const writePhpVariable = (filename, variable, value) =>
    writeFile(path.join(directory, filename), `<?php $${variable} = json_decode('${JSON.stringify(value)}', true);`);
  const keyPair = await generate([{name: 'commonName', value: 'SimpleSAMLphp'}], {keySize: 2048, algorithm: 'sha256'});
  await writeFile(path.join(directory, 'idp.key'), keyPair.private);
  await writeFile(path.join(directory, 'idp.crt'), keyPair.cert);
  await writeFile(path.join(directory, 'sp.xml'), serviceProviderMetadata);
  await writePhpVariable('config.php', 'config', {
    baseurlpath: `${url}/`,
    certdir: directory,
    metadatadir: directory,
    tempdir: directory,
    secretsalt: 'interop',
    timezone: 'UTC',
    'admin.checkforupdates': false,
    'enable.saml20-idp': true,
    'logging.handler': 'errorlog',
    'metadata.sources': [{type: 'flatfile'}, {type: 'xml', file: path.join(directory, 'sp.xml')}],
    'module.enable': {exampleauth: true, core: true, saml: true},
    'session.cookie.secure': false,
    'session.phpsession.savepath': directory,
  });
  const logins = Object.entries(attributesByUsername).map(([username, attributes]) => [
    `${username}:${TEST_PASSWORD}`,
    attributes,
  ]);
  await writePhpVariable('authsources.php', 'config', {
    users: {0: 'exampleauth:UserPass', ...Object.fromEntries(logins)},
  });
  await writePhpVariable('saml20-idp-hosted.php', 'metadata', {
    [`${url}/idp`]: {host: '__DEFAULT__', privatekey: 'idp.key', certificate: 'idp.crt', auth: 'users'},
  });
}

/** Runs SimpleSAMLphp as an identity provider on loopback, under PHP's built-in web server. */
export async function startSimpleSamlPhp(options) {
  const directory = await mkdtemp(path.join(tmpdir(), 'portico-simplesamlphp-'));
  const address = `127.0.0.1:${await findFreePort()}`;
  const metadataUrl = `http://${address}/saml2/idp/metadata.php`;
  await writeConfiguration(directory, `http://${address}`, options);
  const phpProcess = spawn('php', ['-S', address, '-t', WEB_DIRECTORY], {
    env: {PATH: process.env.PATH, SIMPLESAMLPHP_CONFIG_DIR: directory},
    stdio: 'ignore',
  });
  await once(phpProcess, 'spawn');
  await vi.waitFor(() => fetch(metadataUrl), {timeout: 60_000});
  return {
    metadataUrl,
    async stop() {
      phpProcess.kill();
      await once(phpProcess, 'exit');
      await rm(directory, {recursive: true});
    },
  };
}
