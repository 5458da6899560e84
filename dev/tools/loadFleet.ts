import path from 'node:path';

import type { FleetMember } from '@luffline/core';

import { createSessionInput, loadTrackFile } from './loadTrackFile';

export interface NamedMember extends FleetMember {
  name: string;
}

/** Returns every track of every file. An unnamed track takes its file's name, without extension. */
export function loadFleet(
  pathArguments: string[],
  options?: Parameters<typeof loadTrackFile>[1],
): NamedMember[] {
  return pathArguments.flatMap((pathArgument, fileIndex) =>
    loadTrackFile(pathArgument, options).tracks.map((track, trackIndex) => ({
      sessionId: `${fileIndex}-${trackIndex}`,
      name: track.name || path.parse(pathArgument.replace(/\.gz$/i, '')).name,
      input: createSessionInput(track),
    })),
  );
}
