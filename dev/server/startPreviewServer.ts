import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { handlePrintRequest } from './handlePrintRequest';

/** Git-ignored. Holds builds, screenshots and test artifacts. */
export const OUTPUT_DIRECTORY = join(__dirname, '../../.output');

interface PreviewServer {
  url: string;
  close: () => void;
}

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const serveFile = sirv(join(__dirname, '../dist'));
  const server = createServer((request, response) =>
    handlePrintRequest(request, response, () => serveFile(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => void server.close() };
}
