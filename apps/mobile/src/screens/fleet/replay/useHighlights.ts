import type { FleetTrack } from '@luffline/core';
import { useMemo, useState } from 'react';

import type { BoatHighlight } from '@/components/track/types';
import type { BoatNames } from '@/i18n/formatFleet';
import { useTheme } from '@/theme';

export interface HighlightSelection {
  highlights: BoatHighlight[];
  maxCount: number;
  /** Returns undefined for a boat that is not highlighted. */
  getColor(sessionId: string): string | undefined;
  toggleBoat(sessionId: string): void;
}

const DEFAULT_HIGHLIGHT_COUNT = 3;

/** Starts with the first track and the first of `rivalIds`. A boat keeps its colour throughout. */
export function useHighlights(
  tracks: FleetTrack[],
  names: BoatNames,
  rivalIds: string[],
): HighlightSelection {
  const { boatColors } = useTheme();
  // Indexed like `boatColors`.
  const [slots, setSlots] = useState(() => {
    const [subjectId, ...otherIds] = tracks.map(({ sessionId }) => sessionId);
    const ids = [...new Set([subjectId, ...rivalIds, ...otherIds])].slice(
      0,
      DEFAULT_HIGHLIGHT_COUNT,
    );
    return boatColors.map((_, index) => ids.at(index));
  });
  const highlights = useMemo(
    () =>
      tracks.flatMap(({ sessionId }, trackIndex) => {
        const slotIndex = slots.indexOf(sessionId);
        return slotIndex < 0
          ? []
          : { trackIndex, name: names[sessionId], color: boatColors[slotIndex] };
      }),
    [tracks, names, slots, boatColors],
  );

  return {
    highlights,
    maxCount: boatColors.length,
    getColor: (sessionId) => boatColors[slots.indexOf(sessionId)],
    toggleBoat(sessionId) {
      const isHighlighted = slots.includes(sessionId);
      const slotIndex = slots.indexOf(isHighlighted ? sessionId : undefined);
      const slotSessionId = isHighlighted ? undefined : sessionId;
      setSlots(slots.map((id, index) => (index === slotIndex ? slotSessionId : id)));
    },
  };
}
