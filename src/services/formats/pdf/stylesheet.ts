import { LIGHT_COLORS as COLORS } from '../../../config/theme';
import { LAYOUT } from './pagination';

/**
 * Margins come from padding, because iOS ignores `@page` margins and Android ignores the
 * printer's. Pages break before a section and have no fixed height: a trailing break or a
 * full-height box adds a blank page. Fonts are the system's, because linked fonts can print blank.
 */
export const REPORT_STYLESHEET = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  color: ${COLORS.text};
  font: ${LAYOUT.name.fontSize}px/${LAYOUT.name.lineHeight}px -apple-system, Roboto, 'Noto Sans', Helvetica, Arial, sans-serif;
  -webkit-text-size-adjust: none;
}
section { padding: ${LAYOUT.pagePadding}px ${LAYOUT.pagePadding}px 0; }
section + section { break-before: page; page-break-before: always; }
h1, .name { overflow-wrap: anywhere; word-wrap: break-word; }
h1 { margin: 10px 0 2px; font-size: ${LAYOUT.title.fontSize}px; line-height: ${LAYOUT.title.lineHeight}px; }
header { margin-bottom: 18px; }
.split { display: flex; justify-content: space-between; }
.brand { color: ${COLORS.accent}; font-weight: 700; }
.secondary, .zero, th, footer { color: ${COLORS.textSecondary}; }
.summaries { display: flex; height: ${LAYOUT.summaryHeight}px; }
.summary { flex: 1 1 0; padding: 16px 18px; border-radius: 16px; background: ${COLORS.summarySurface}; color: ${COLORS.onSummarySecondary}; white-space: nowrap; }
.summary + .summary { margin-left: 12px; }
.summary b { color: ${COLORS.onSummary}; }
.total { height: 40px; margin-top: 2px; }
.total b { font-size: 28px; line-height: 36px; }
.bar { position: relative; height: 26px; margin-bottom: 8px; }
.bar div { position: absolute; height: 100%; border-radius: 6px; color: ${COLORS.onJob}; font-size: 10px; font-weight: 700; line-height: 26px; text-align: center; }
.bar .unused { border: 1px dashed ${COLORS.onSummarySecondary}; color: ${COLORS.onSummarySecondary}; line-height: 24px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-variant-numeric: tabular-nums; }
thead { display: table-header-group; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 6px 0; border-bottom: 1px solid ${COLORS.border}; text-align: right; vertical-align: top; }
th { height: ${LAYOUT.tableHeaderHeight}px; font-size: 10px; line-height: 13px; vertical-align: bottom; }
th:nth-child(-n + 2), td:nth-child(-n + 2) { text-align: left; }
tbody tr:not(.zero) .name, .emphasis { font-weight: 700; }
.swatch { display: inline-block; width: 8px; height: 8px; margin-right: 6px; border-radius: 3px; }
.zero .swatch { opacity: 0.35; }
.must-do { color: ${COLORS.accent}; font-size: 10px; font-weight: 700; }
footer { padding-top: 16px; font-size: 10px; }
`;
