import { CodedError } from '@luffline/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/services/errors';

import { useServices } from './useServices';
import { useToast } from './useToast';

export interface Action<Arguments extends unknown[] = []> {
  /** Never rejects. A call is ignored while the previous one is pending. */
  run(...actionArguments: Arguments): Promise<void>;
  isPending: boolean;
}

/** Wraps a press handler. A failure shows a toast, and is reported unless it is a `CodedError`. */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): Action<Arguments> {
  const { t } = useTranslation();
  const { ports, toastStore } = useServices();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the state update has rendered.
  const isPendingRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    // An earlier failure's message would otherwise read as the result of this press.
    const { toast, dismissToast } = toastStore.getState();
    if (toast?.isError) dismissToast();
    try {
      await action(...actionArguments);
    } catch (error) {
      if (!(error instanceof CodedError)) ports.crashReporter.reportError(error, 'runAction');
      showToast({ message: describeError(error, t), isError: true });
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, isPending };
}
