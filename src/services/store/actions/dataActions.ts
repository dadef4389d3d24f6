import type { Records } from '../../model/records';
import { UserError } from '../../model/UserError';
import type { ActionContext } from '../actionContext';
import { previewRestore } from '../previewRestore';
import { createEmptyState } from '../state';

/** Adds the backup's missing records in one write. Resolves to their number. */
export async function restoreBackup(context: ActionContext, backup: Records): Promise<number> {
  const { added, addedCount } = previewRestore(context.getState(), backup);
  await context.commit({ saved: added });
  return addedCount;
}

export async function deleteAllData(context: ActionContext): Promise<void> {
  try {
    // The cache goes first, so that a failure of either step leaves every record in place.
    await context.services.files.clearCache();
    await context.services.storage.clear();
  } catch (cause) {
    throw new UserError('Couldn’t delete your data', 'It is all still here. Try again.', { cause });
  }
  context.setState(createEmptyState('ready'));
}
