import { buildBackupJson } from '../formats/backupFile';
import { buildFileName } from '../formats/fileName';
import { buildReportHtml } from '../formats/pdf/buildReportHtml';
import { buildPlanJson } from '../formats/planFile';
import type { ProgressListener } from '../formats/progress';
import { buildReportCsv } from '../formats/reportCsv';
import { buildReportJson } from '../formats/reportJson';
import type { Plan, Records, Report } from '../model/records';
import { UserError } from '../model/UserError';
import type { ExportedFile, FileType, Services } from '../types';

type ExportServices = Pick<Services, 'files' | 'printer' | 'getCurrentTime'>;

/** Runs `write` for the file's URI in the cache. A failure leaves no file there. */
async function writeExport(
  { files }: ExportServices,
  name: string,
  type: FileType,
  write: (uri: string) => Promise<void>,
): Promise<ExportedFile> {
  const uri = files.getExportUri(name);
  try {
    await write(uri);
  } catch (cause) {
    await Promise.allSettled([files.delete(uri)]);
    const detail = 'Check that your phone has free space, then try again.';
    throw new UserError(`Couldn’t create the ${type.toUpperCase()} file`, detail, { cause });
  }
  return { uri, name, type };
}

export function exportPlan(services: ExportServices, plan: Plan): Promise<ExportedFile> {
  return writeExport(services, buildFileName(plan.name, 'plan', 'json'), 'json', (uri) =>
    services.files.writeText(uri, buildPlanJson(plan)),
  );
}

async function printReport(
  { files, printer }: ExportServices,
  report: Report,
  uri: string,
): Promise<void> {
  const printedUri = await printer.printToFile(buildReportHtml(report));
  try {
    await files.move(printedUri, uri);
  } catch (error) {
    await files.delete(printedUri);
    throw error;
  }
}

export function exportReport(
  services: ExportServices,
  report: Report,
  type: FileType,
): Promise<ExportedFile> {
  return writeExport(services, buildFileName(report.title, 'report', type), type, (uri) => {
    if (type === 'pdf') return printReport(services, report, uri);
    const text = type === 'csv' ? buildReportCsv(report) : buildReportJson(report);
    return services.files.writeText(uri, text);
  });
}

export function exportBackup(
  services: ExportServices,
  records: Records,
  onProgress?: ProgressListener,
): Promise<ExportedFile> {
  const time = services.getCurrentTime();
  const localDate = [time.getFullYear(), time.getMonth() + 1, time.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return writeExport(services, `Hourful-backup-${localDate}.json`, 'json', async (uri) =>
    services.files.writeText(uri, await buildBackupJson(records, time.toISOString(), onProgress)),
  );
}
