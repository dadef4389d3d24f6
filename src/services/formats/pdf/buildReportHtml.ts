import escapeHtml from 'escape-html';

import { REPORT_SCOPE_LINE } from '../../../config/about';
import { formatDateTime, formatMinutes } from '../../model/display';
import type { Report, Result } from '../../model/records';
import { collapseWhitespace } from '../../model/text';
import { estimateTextHeight, LAYOUT, paginateRows } from './pagination';
import { REPORT_STYLESHEET } from './stylesheet';
import { buildSummaryHtml } from './summaryHtml';
import { buildDeltaTable, buildResultTable, type Table } from './tables';

/** A part of the report that starts on a new page. */
interface Section {
  heading: string;
  summaryHtml: string;
  table: Table;
}

interface Page {
  heading: string;
  bodyHtml: string;
}

function buildSections({ candidates, resultA, resultB }: Report): Section[] {
  const buildBatchSection = (label: string, batch: Result): Section => ({
    heading: `${label}: ${formatMinutes(batch.budgetMinutes)}`,
    summaryHtml: buildSummaryHtml(candidates, [{ label, batch }]),
    table: buildResultTable(candidates, batch),
  });
  if (!resultB) return [buildBatchSection('Budget', resultA)];

  const comparisonSection: Section = {
    heading: 'What changes from budget A to budget B',
    summaryHtml: buildSummaryHtml(candidates, [
      { label: 'Budget A', batch: resultA },
      { label: 'Budget B', batch: resultB },
    ]),
    table: buildDeltaTable(candidates, resultA, resultB),
  };
  return [
    comparisonSection,
    buildBatchSection('Budget A', resultA),
    buildBatchSection('Budget B', resultB),
  ];
}

/** Each page has a table of its own, because WebKit does not repeat `thead` when it prints. */
function buildPages({ heading, summaryHtml, table }: Section, rowAreaHeight: number): Page[] {
  return paginateRows(table.rows, rowAreaHeight, LAYOUT.summaryHeight).map((rows, pageIndex) => {
    const rowsHtml = rows.map(({ html }) => html).join('\n');
    const tableHtml = `<table><thead>${table.headerHtml}</thead><tbody>\n${rowsHtml}\n</tbody></table>`;
    return pageIndex === 0
      ? { heading, bodyHtml: summaryHtml + tableHtml }
      : { heading: `${heading}, continued`, bodyHtml: tableHtml };
  });
}

/** Returns the report as explicit A4 pages for the printer. */
export function buildReportHtml(report: Report): string {
  const title = collapseWhitespace(report.title);
  const rowAreaHeight =
    LAYOUT.contentHeight -
    LAYOUT.headerHeight -
    estimateTextHeight(title, LAYOUT.title, LAYOUT.contentWidth) -
    LAYOUT.tableHeaderHeight -
    LAYOUT.footerHeight;
  const pages = buildSections(report).flatMap((section) => buildPages(section, rowAreaHeight));

  const pagesHtml = pages.map(
    ({ heading, bodyHtml }, pageIndex) => `<section>
<header>
<div class="split"><span class="brand">Hourful</span><span class="secondary">Page ${pageIndex + 1} of ${pages.length}</span></div>
<h1><bdi>${escapeHtml(title)}</bdi></h1>
<div class="split secondary"><span>${heading}</span><span>${formatDateTime(report.createdAt)}</span></div>
</header>
${bodyHtml}
<footer>${REPORT_SCOPE_LINE}</footer>
</section>`,
  );
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>${REPORT_STYLESHEET}</style>
</head>
<body>${pagesHtml.join('')}</body>
</html>`;
}
