import { buildTrack } from './buildTrack';

/** The track of boat `boatIndex` in `buildFleetGpx`. The boats diverge from one start. */
export function buildFleetTrack(boatIndex: number) {
  return buildTrack([{ durationS: 300, headingDeg: 30 * boatIndex }]);
}

/** Returns a GPX file with one concurrent track for each of `boatNames`. */
export function buildFleetGpx(boatNames: string[], offsetMs = 0) {
  const tracks = boatNames.map((name, boatIndex) => {
    const points = buildFleetTrack(boatIndex).map(
      ({ t, lat, lon }) =>
        `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(t + offsetMs).toISOString()}</time></trkpt>`,
    );
    return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
  });
  return `<gpx version="1.1">${tracks.join('')}</gpx>`;
}
