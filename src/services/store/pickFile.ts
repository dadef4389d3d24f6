import { MAX_BACKUP_FILE_BYTES, MAX_PLAN_FILE_BYTES } from '../../config/limits';
import { BACKUP_FILE_SIZE_MESSAGE, parseBackupFile } from '../formats/backupFile';
import { parsePlanFile, PLAN_FILE_SIZE_MESSAGE, type PlanFile } from '../formats/planFile';
import type { ProgressListener } from '../formats/progress';
import type { Records } from '../model/records';
import type { ParseResult, Services } from '../types';

type PickerServices = Pick<Services, 'files' | 'documentPicker'>;

interface FileReader<T> {
  maxBytes: number;
  sizeMessage: string;
  parse(bytes: Uint8Array): ParseResult<T> | Promise<ParseResult<T>>;
}

const READ_FAILURE_MESSAGE = 'This file couldn’t be read. Save it on your phone, then try again.';

/** Resolves to `null` if the user cancels. The picker's cached copy is always deleted. */
async function pickFile<T>(
  { files, documentPicker }: PickerServices,
  reader: FileReader<T>,
): Promise<ParseResult<T> | null> {
  let uri: string | null = null;
  try {
    uri = await documentPicker.pickFile();
    if (uri === null) return null;
    if ((await files.getSize(uri)) > reader.maxBytes)
      return { ok: false, message: reader.sizeMessage };
    return await reader.parse(await files.readBytes(uri));
  } catch {
    return { ok: false, message: READ_FAILURE_MESSAGE };
  } finally {
    // A copy that cannot be deleted now goes with the rest of the cache at the next start.
    if (uri !== null) await Promise.allSettled([files.delete(uri)]);
  }
}

export function pickPlanFile(services: PickerServices): Promise<ParseResult<PlanFile> | null> {
  return pickFile(services, {
    maxBytes: MAX_PLAN_FILE_BYTES,
    sizeMessage: PLAN_FILE_SIZE_MESSAGE,
    parse: parsePlanFile,
  });
}

export function pickBackupFile(
  services: PickerServices,
  onProgress?: ProgressListener,
): Promise<ParseResult<Records> | null> {
  return pickFile(services, {
    maxBytes: MAX_BACKUP_FILE_BYTES,
    sizeMessage: BACKUP_FILE_SIZE_MESSAGE,
    parse: (bytes) => parseBackupFile(bytes, onProgress),
  });
}
