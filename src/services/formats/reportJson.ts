import type { Report } from '../model/records';
import { createEnvelope, omitZeroMinCount } from './jsonFile';

export function buildReportJson({ kind, ...report }: Report): string {
  const file = {
    ...createEnvelope('report'),
    reportKind: kind,
    ...report,
    candidates: report.candidates.map(omitZeroMinCount),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}
