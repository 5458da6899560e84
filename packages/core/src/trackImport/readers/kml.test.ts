import { buildTrack } from '@test/support/buildTrack';
import { parseText } from '@test/support/parseTrackText';

import { formatKmlTrack } from '../../../../../dev/trackFiles/encodeTrackFile';

const TRACK = buildTrack([{ durationS: 10, headingDeg: 45 }]);
const formatTimeStamp = (time) => `<TimeStamp><when>${time}</when></TimeStamp>`;
const formatTimeSpan = (time) => `<TimeSpan><begin>${time}</begin></TimeSpan>`;

function formatFolder(points, formatTime) {
  const placemarks = points.map(
    ({ t, lat, lon }) =>
      `<Placemark>${formatTime(new Date(t).toISOString())}<Point><coordinates>${lon}, ${lat}</coordinates></Point></Placemark>`,
  );
  return `<Folder><name>Merlin</name>${placemarks.join('')}</Folder>`;
}

test.each([
  ['time stamps', formatTimeStamp],
  ['time spans', formatTimeSpan],
])('reads a folder of placemarks with %s as a track', (_description, formatTime) => {
  expect(parseText(`<kml>${formatFolder(TRACK, formatTime)}</kml>`).tracks).toMatchObject([
    { name: 'Merlin', points: { length: 10, 0: { lat: 50.6, lon: -2.4 } } },
  ]);
});

test('ignores placemarks beside a gx:Track', () => {
  const track = `<Placemark>${formatKmlTrack(TRACK.slice(0, 6))}</Placemark>`;
  const text = `<kml>${formatFolder(TRACK.slice(6), formatTimeStamp)}${track}</kml>`;

  expect(parseText(text).tracks).toMatchObject([{ points: { length: 6 } }]);
});
