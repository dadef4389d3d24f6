import { UserError } from '../services/model/UserError';
import type { Sharing } from '../services/types';
import { useServices } from './useApp';

function throwShareError(cause: unknown): never {
  throw new UserError('Couldn’t open the share sheet', 'Please try again.', { cause });
}

/** A cancelled share resolves like a completed one, so callers never report success. */
export function useSharing(): Sharing {
  const { sharing } = useServices();
  return {
    shareFile: (file) => sharing.shareFile(file).catch(throwShareError),
    shareText: (text) => sharing.shareText(text).catch(throwShareError),
  };
}
