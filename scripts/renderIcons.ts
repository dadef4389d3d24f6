/** Draws the app's icons into assets/. The motif is the budget bar, wrapped over three lines. */
import { join } from 'node:path';

import { launchChromium } from '../dev/server/chromium';
import { JOB_COLORS, LIGHT_COLORS } from '../src/config/theme';

const SIZE = 1024;
const BLOCK_HEIGHT = 168;
const [MINT, AMBER, BLUE] = JOB_COLORS;

const BLOCKS = [
  { x: 192, y: 228, width: 304, color: MINT },
  { x: 528, y: 228, width: 304, color: MINT },
  { x: 192, y: 428, width: 416, color: AMBER },
  { x: 640, y: 428, width: 192, color: BLUE },
  { x: 192, y: 628, width: 192, color: BLUE },
];

function drawMotif(scale: number, singleColor?: string): string {
  const blocks = BLOCKS.map(
    ({ x, y, width, color }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${BLOCK_HEIGHT}" rx="48" fill="${singleColor ?? color}"/>`,
  );
  const unusedBlock = `<rect x="423" y="635" width="402" height="${BLOCK_HEIGHT - 14}" rx="42" fill="none" stroke="${singleColor ?? LIGHT_COLORS.onSummarySecondary}" stroke-width="14" stroke-linecap="round" pathLength="100" stroke-dasharray="2.5 3.75"/>`;
  return `<g transform-origin="center" transform="scale(${scale})">${blocks.join('')}${unusedBlock}</g>`;
}

function drawTile(size: number, radius: number): string {
  const offset = (SIZE - size) / 2;
  return `<rect x="${offset}" y="${offset}" width="${size}" height="${size}" rx="${radius}" fill="${LIGHT_COLORS.summarySurface}"/>`;
}

/** Android masks adaptive icons and splash icons to a circle of about two thirds of their size. */
const ICONS = {
  'icon.png': drawTile(SIZE, 0) + drawMotif(1),
  'adaptive-icon.png': drawMotif(0.66),
  'monochrome-icon.png': drawMotif(0.66, '#FFFFFF'),
  'splash-icon.png': drawTile(760, 176) + drawMotif(0.74),
};

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [fileName, shapes] of Object.entries(ICONS)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}" display="block">${shapes}</svg>`,
    );
    // The App Store rejects an icon with transparency.
    await page.screenshot({
      path: join(__dirname, '../assets', fileName),
      omitBackground: fileName !== 'icon.png',
    });
  }
  await browser.close();
}

void renderIcons();
