import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express, {type Express} from 'express';
import type {OidcChanges, SamlChanges} from '../../src/modules/sso/schemas.ts';

export interface IdentityProvider {
  /** The body of `PUT /admin/sso` that connects an organisation to this provider. */
  settings: SamlChanges | OidcChanges;
  stop(): void;
}

interface ProviderServer {
  app: Express;
  url: string;
  stop(): void;
}

/** Listens on loopback. `port` 0 selects a free port. */
export async function startProviderServer(port: number): Promise<ProviderServer> {
  const app = express();
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    app,
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
