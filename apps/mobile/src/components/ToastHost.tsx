import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';

import { ToastView } from './ToastView';

const SHORT_TIMEOUT_MS = 4000;
/** For a toast that has an action to press, or an error or a long message to read. */
const LONG_TIMEOUT_MS = 10_000;
const MAX_SHORT_MESSAGE_LENGTH = 80;

/** Shows, announces and dismisses the current toast. Mount it once. */
export function ToastHost(): ReactElement {
  const { toast, dismissToast } = useStore(useServices().toastStore);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const isLongMessage = toast.message.length > MAX_SHORT_MESSAGE_LENGTH;
    const timeoutMs =
      toast.action || toast.isError || isLongMessage ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timeout = setTimeout(dismissToast, timeoutMs);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  return <ToastView />;
}
