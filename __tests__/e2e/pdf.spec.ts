import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { openTab, pressButtons, waitForPdfPage } from '../../dev/automation/appPage';
import { buildReportHtml } from '../../src/services/formats/pdf/buildReportHtml';
import { buildComputedPlan, buildReport, createJob } from '../support/builders';
import { shareFile, test } from './fixtures';

const WIDE_FILLERS = ['W', '週次報告', '🎉', 'مراجعة التقرير ', 'WWWWWWWWWWW ', 'm', '<b>&'];

/** Each name starts with a tag that text extraction can find. */
function buildWideReport(fillers) {
  const candidates = Array.from({ length: 64 }, (_job, index) => {
    const name = [...`J${index + 101} ${fillers[index % fillers.length].repeat(80)}`]
      .slice(0, 80)
      .join('')
      .trim();
    return createJob({ name, minutes: 1, points: 1_000_000, maxCount: 99, minCount: index % 2 });
  });
  return buildReport(
    buildComputedPlan({ name: '週'.repeat(80), budgetMinutes: 1440, candidates }),
    720,
  );
}

const SAMPLE_REPORT = buildReport(buildComputedPlan(), 90);
const WIDE_REPORT = buildWideReport(WIDE_FILLERS);

async function openPdfPreview(page, openApp, report) {
  await openApp({ reports: [report] });
  await openTab(page, 'Reports');
  await pressButtons(page, /Comparison · /, 'Export PDF');
  await waitForPdfPage(page);
}

/** Returns the text of each page without whitespace, which extraction does not preserve. */
async function readPageTexts(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_page, index) => {
      const { items } = await (await pdf.getPage(index + 1)).getTextContent();
      return items
        .map(({ str }) => str)
        .join('')
        .replace(/\s/g, '');
    }),
  );
}

async function printReport(page, openApp, report) {
  await openPdfPreview(page, openApp, report);
  const bytes = await shareFile(page, 'Share');
  await writeFile(test.info().outputPath('report.pdf'), bytes);
  return readPageTexts(bytes);
}

for (const { description, report, namePattern } of [
  {
    description: 'the sample comparison',
    report: SAMPLE_REPORT,
    namePattern: /Short-clipedit|Caption|Thumbnail/g,
  },
  { description: '64 wide names', report: WIDE_REPORT, namePattern: /J1\d\d/g },
]) {
  test(`every page of ${description} has its number, the table header and the scope line`, async ({
    page,
    openApp,
  }) => {
    const pageTexts = await printReport(page, openApp, report);

    expect(pageTexts.length).toBeGreaterThanOrEqual(3);
    for (const [index, text] of pageTexts.entries()) {
      expect(text).toMatch(new RegExp(`Page${index + 1}of${pageTexts.length}.*#Job.*notatimeline`));
    }
  });

  test(`${description} has every row in the changes and under both budgets`, async ({
    page,
    openApp,
  }) => {
    const names = report.candidates.map(
      ({ name }) => name.replace(/\s/g, '').match(namePattern)[0],
    );

    const pageTexts = await printReport(page, openApp, report);

    expect(pageTexts.join('').match(namePattern)).toEqual([...names, ...names, ...names]);
  });
}

for (const filler of [...WIDE_FILLERS, '﷽', 'i ', '—', 'bold 0 ', 'QO', 'Щ', 'r']) {
  test(`pages of names made of "${filler}" fit WebKit’s smaller A4 layout`, async ({ page }) => {
    await page.setViewportSize({ width: 744, height: 1052 });
    await page.setContent(buildReportHtml(buildWideReport([filler])));

    const pageHeights = await page
      .locator('section')
      .evaluateAll((sections) => sections.map(({ offsetHeight }) => offsetHeight));

    expect(Math.max(...pageHeights)).toBeLessThan(1052);
  });
}

test('the preview draws each page of the real PDF', async ({ page, openApp }) => {
  await openPdfPreview(page, openApp, SAMPLE_REPORT);
  const lastPage = page.frameLocator('iframe').getByRole('img', { name: 'Page 3 of 3' });

  await lastPage.scrollIntoViewIfNeeded();

  await expect(lastPage).toHaveAttribute('data-rendered');
  await expect(page.getByText('3 pages')).toBeVisible();
});

test('the preview zooms in', async ({ page, openApp }) => {
  await openPdfPreview(page, openApp, SAMPLE_REPORT);
  const viewer = page.frameLocator('iframe');

  await viewer.getByRole('button', { name: 'Zoom in' }).click();

  expect((await viewer.getByRole('img').first().boundingBox()).width).toBeGreaterThan(500);
});
