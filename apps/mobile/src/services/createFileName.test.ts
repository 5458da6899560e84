import { createFileName } from './createFileName';

test.each([
  ['Club race 3', 'Club-race-3.gpx'],
  ['../../Kiel: day 1/2?', 'Kiel-day-1-2.gpx'],
  ['Régate à Hyères', 'Régate-à-Hyères.gpx'],
  ['???', 'Luffline.gpx'],
])('names the export of %j as %j', (title, expectedName) => {
  expect(createFileName(title, 'gpx')).toBe(expectedName);
});
