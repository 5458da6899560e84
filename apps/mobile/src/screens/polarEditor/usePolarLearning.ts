import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { LearningProgress, LearningResult } from '@/services/polars/polarLearning';

interface LearningState {
  progress?: LearningProgress;
  result?: LearningResult;
  error?: unknown;
}

/** Learns while the caller is mounted. A failure reaches the route's error boundary. */
export function usePolarLearning(boatId: string): Omit<LearningState, 'error'> {
  const { learning } = useServices().polars;
  const [state, setState] = useState<LearningState>({});

  useEffect(() => {
    const controller = new AbortController();
    learning
      .learnPolar(boatId, {
        signal: controller.signal,
        onProgress: (progress) => setState({ progress }),
      })
      .then((result) => result && setState({ result }))
      .catch((error: unknown) => setState({ error }));
    return () => controller.abort();
  }, [learning, boatId]);

  if (state.error) throw state.error;
  return state;
}
