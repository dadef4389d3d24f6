import { useState } from 'react';

import { formatCount } from '../services/model/display';
import { RECORD_KINDS, RECORD_LIST_LABELS, type Records } from '../services/model/records';
import { UserError } from '../services/model/UserError';
import { exportBackup } from '../services/store/exportFile';
import { pickBackupFile } from '../services/store/pickFile';
import { previewRestore } from '../services/store/previewRestore';
import { useShowToast } from './ui/useToast';
import { useActions, useGetAppState, useServices } from './useApp';
import { useShowDialog } from './useDialog';
import { useSharing } from './useSharing';
import { useTask } from './useTask';

/** `fraction` is absent while the amount of remaining work is unknown. */
export interface Progress {
  label: string;
  fraction?: number;
}

interface Backup {
  progress: Progress | null;
  isPending: boolean;
  startBackup: () => void;
  startRestore: () => void;
}

export function useBackup(): Backup {
  const services = useServices();
  const actions = useActions();
  const getState = useGetAppState();
  const { shareFile } = useSharing();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  const runTask = useTask(setIsPending);
  const [progress, setProgress] = useState<Progress | null>(null);

  function trackProgress<T>(
    label: string,
    work: (onProgress: (fraction: number) => void) => Promise<T>,
  ): Promise<T> {
    setProgress({ label });
    return work((fraction) => setProgress({ label, fraction })).finally(() => setProgress(null));
  }

  async function shareBackup(): Promise<void> {
    const file = await trackProgress('Preparing your backup', (onProgress) =>
      exportBackup(services, getState(), onProgress),
    );
    await shareFile(file);
  }

  function startBackup(): void {
    const unreadableCount = getState().unreadableKeys.length;
    if (unreadableCount === 0) return runTask(shareBackup);
    showDialog({
      title: `${formatCount(unreadableCount, 'record')} can’t be backed up`,
      message: 'Unreadable records stay on this phone. Everything else goes into the backup.',
      confirm: { label: 'Back up the rest', onPress: () => runTask(shareBackup) },
    });
  }

  async function restoreRecords(backup: Records): Promise<void> {
    const addedCount = await trackProgress('Restoring', () => actions.restoreBackup(backup));
    showToast({ message: `Restored ${formatCount(addedCount, 'record')}` });
  }

  function confirmRestore(backup: Records): void {
    const { added, addedCount, replacedCount } = previewRestore(getState(), backup);
    const facts = RECORD_KINDS.map((kind) => ({
      label: RECORD_LIST_LABELS[kind],
      value: `${added[kind].length} to add · ${backup[kind].length - added[kind].length} already here`,
    }));
    if (addedCount === 0) {
      const message = 'Everything in this backup is already on this phone.';
      return showDialog({ title: 'Nothing to restore', message, facts });
    }
    const replacement =
      replacedCount > 0
        ? ` It replaces ${formatCount(replacedCount, 'unreadable record')} with the backup’s copy.`
        : '';
    showDialog({
      title: 'Restore this backup?',
      message: `Restoring adds what is missing and leaves what is already here as it is.${replacement}`,
      facts,
      confirm: {
        label: `Add ${formatCount(addedCount, 'record')}`,
        onPress: () => runTask(() => restoreRecords(backup)),
      },
    });
  }

  function showRefusal(message: string): void {
    services.haptics.play('refusal');
    showDialog({ title: 'Couldn’t restore this file', message });
  }

  async function pickBackup(): Promise<void> {
    const backup = await trackProgress('Checking the backup', (onProgress) =>
      pickBackupFile(services, onProgress),
    );
    if (backup === null) return;
    if (!backup.ok) return showRefusal(backup.message);
    try {
      confirmRestore(backup.value);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      showRefusal(`${error.message}\n${error.detail}`);
    }
  }

  return { progress, isPending, startBackup, startRestore: () => runTask(pickBackup) };
}
