import type { Colors } from '../../../config/theme';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

/** Returns a self-contained page that draws the PDF and posts a `PdfViewerMessage`. */
export function buildPdfViewerHtml(pdfBase64: string, colors: Colors): string {
  // The script is 1.8 MB, so it loads on first use.
  const { script }: { script: string } = require('./viewerScript.generated.json');
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>PDF preview</title>
<style>
* { box-sizing: border-box; margin: 0; }
html, body, #scroller { height: 100%; background: ${colors.background}; }
#scroller { overflow: auto; }
#pages { padding: 0 16px 72px; }
#pages div { margin-bottom: 12px; overflow: hidden; border: 1px solid ${colors.border}; border-radius: 8px; background: #fff; }
canvas { display: block; width: 100%; }
#zoom { position: fixed; right: 24px; bottom: 12px; display: flex; align-items: center; border-radius: 24px; background: ${colors.toastSurface}; color: ${colors.onSummary}; font: 600 14px -apple-system, Roboto, sans-serif; }
#zoom output { min-width: 40px; text-align: center; }
button { width: 48px; height: 48px; border: 0; background: none; color: inherit; font-size: 22px; }
button:disabled, button:active { opacity: 0.4; }
</style>
</head>
<body>
<div id="scroller" tabindex="0" role="group" aria-label="Pages"><div id="pages"></div></div>
<div id="zoom">
<button id="zoom-out" aria-label="Zoom out" disabled>−</button>
<output id="zoom-level">100%</output>
<button id="zoom-in" aria-label="Zoom in">+</button>
</div>
<script id="pdf" type="text/plain">${pdfBase64}</script>
<script type="module">${script}</script>
</body>
</html>`;
}
