import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Express} from 'express';

export async function startStaticServer(app: Express) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {
    appUrl: `http://127.0.0.1:${port}/app/`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
