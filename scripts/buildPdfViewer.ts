/** Bundles the PDF viewer's script with pdf.js into one string that the app can inline offline. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

const viewerDirectory = join(__dirname, '../src/services/formats/pdfViewer');

const { outputFiles } = buildSync({
  entryPoints: [join(viewerDirectory, 'viewerScript.ts')],
  bundle: true,
  minify: true,
  format: 'esm',
  target: ['safari16.4', 'chrome110'],
  write: false,
});

// Hermes stores a string with any non-ASCII character at two bytes a character. esbuild escapes
// such characters everywhere but in regular expressions and licence comments.
const script = outputFiles[0].text.replace(
  /[\u0080-\uffff]/g,
  (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
);

writeFileSync(join(viewerDirectory, 'viewerScript.generated.json'), JSON.stringify({ script }));
