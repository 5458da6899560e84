import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';

import { ToastView } from './ToastView';

const SHORT_TIMEOUT_MS = 4000;
/** For a toast that has an action to press or an error to read. */
const LONG_TIMEOUT_MS = 10_000;

/** Shows, announces and dismisses the current toast. Mount it once. */
export function ToastHost(): ReactElement {
  const { toast, dismissToast } = useStore(useServices().toastStore);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.action || toast.isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timeout = setTimeout(dismissToast, timeoutMs);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  return <ToastView />;
}
