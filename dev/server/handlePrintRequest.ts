import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { launchChromium } from './chromium';
import { PRINT_PATH } from './printPath';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** Prints with scripts and the network off. */
async function printHtml(html: string): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**/*', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}

/** Middleware that stands in for expo-print: the preview posts HTML and receives a PDF. */
export function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  if (request.method !== 'POST' || request.url !== PRINT_PATH) return next();

  const isLoopback = LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '');
  const isSameOrigin = request.headers['sec-fetch-site'] === 'same-origin';
  if (!isLoopback || !isSameOrigin) {
    response.writeHead(403).end();
    return;
  }
  readText(request)
    .then(printHtml)
    .then((pdf) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf))
    .catch((error: unknown) => {
      console.error(error);
      response.writeHead(500).end();
    });
}
