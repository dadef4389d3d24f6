/**
 * Runs inside the viewer page, not in the app. `scripts/buildPdfViewer.ts` bundles it with pdf.js.
 */
// Loading the worker module in the page makes pdf.js run it in-process, with no URL to fetch.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PdfViewerMessage } from './messages';

declare const ReactNativeWebView: { postMessage(message: string): void };

const ZOOM_LEVELS = [1, 1.5, 2, 3];
/** Canvas pixels per PDF point: sharp at the largest zoom on a phone. */
const RENDER_SCALE = 3;

function getElement<T extends HTMLElement>(id: string): T {
  return document.getElementById(id) as T;
}

function postMessage(message: PdfViewerMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function reportFailure(): void {
  postMessage({ type: 'failed' });
}

/** A page holds a canvas only near the viewport, because each one takes 18 MB. */
function appendPage(page: PDFPageProxy, pageCount: number): void {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const frame = getElement('pages').appendChild(document.createElement('div'));
  frame.style.aspectRatio = `${viewport.width} / ${viewport.height}`;
  frame.setAttribute('role', 'img');
  frame.setAttribute('aria-label', `Page ${page.pageNumber} of ${pageCount}`);

  async function drawPage(): Promise<void> {
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    frame.replaceChildren(canvas);
    await page.render({ canvas, viewport }).promise;
    frame.dataset.rendered = 'true';
  }

  new IntersectionObserver(
    (entries) => {
      if (entries[entries.length - 1].isIntersecting) drawPage().catch(reportFailure);
      else frame.replaceChildren();
    },
    { root: getElement('scroller'), rootMargin: '50%' },
  ).observe(frame);
}

function connectZoomButtons(): void {
  const scroller = getElement('scroller');
  const zoomOutButton = getElement<HTMLButtonElement>('zoom-out');
  const zoomInButton = getElement<HTMLButtonElement>('zoom-in');
  let levelIndex = 0;

  function changeZoom(indexDelta: number): void {
    const ratio = ZOOM_LEVELS[levelIndex + indexDelta] / ZOOM_LEVELS[levelIndex];
    const { scrollLeft, scrollTop } = scroller;
    levelIndex += indexDelta;
    const percentage = `${ZOOM_LEVELS[levelIndex] * 100}%`;
    getElement('pages').style.width = percentage;
    getElement('zoom-level').textContent = percentage;
    scroller.scrollTo(scrollLeft * ratio, scrollTop * ratio);
    zoomOutButton.disabled = levelIndex === 0;
    zoomInButton.disabled = levelIndex === ZOOM_LEVELS.length - 1;
  }

  zoomOutButton.addEventListener('click', () => changeZoom(-1));
  zoomInButton.addEventListener('click', () => changeZoom(1));
}

async function showDocument(): Promise<void> {
  const data = Uint8Array.from(atob(getElement('pdf').textContent), (byte) => byte.charCodeAt(0));
  const pdf = await getDocument({ data, useWasm: false }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    appendPage(await pdf.getPage(pageNumber), pdf.numPages);
  }
  connectZoomButtons();
  postMessage({ type: 'loaded', pageCount: pdf.numPages });
}

showDocument().catch(reportFailure);
