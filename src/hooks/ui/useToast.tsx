import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type SetStateAction,
  type ReactElement,
  type ReactNode,
} from 'react';

import { announceText } from './useAnnouncement';
import { useRequiredContext } from './useRequiredContext';

const SHORT_TIMEOUT_MS = 3500;
/** For a toast that has to be read or acted on. */
const LONG_TIMEOUT_MS = 10_000;

export interface Toast {
  message: string;
  detail?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Replaces the current toast. `null` dismisses it. */
type ShowToast = Dispatch<SetStateAction<Toast | null>>;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);
ShowToastContext.displayName = 'ShowToastContext';

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const { message, detail, isError, action } = toast;
    announceText(
      [message, detail, action && `${action.label} available`].filter(Boolean).join('. '),
    );
    const timeoutMs = isError || action ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext);
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
