export const settings = {
  title: 'Settings',
  theme: {
    title: 'Theme',
    day: { label: 'Day', hint: 'Clearest in sunlight' },
    night: { label: 'Night', hint: 'Dark, for dusk and indoors' },
    redNight: { label: 'Red night', hint: 'Keeps your night vision' },
    system: { label: 'Match the phone', hint: 'Day or Night, as the phone is set' },
  },
  units: {
    title: 'Units',
    speed: 'Speed',
    distance: 'Distance',
    bearings: 'Bearings',
    degreesTrue: 'True',
    degreesMagnetic: 'Magnetic',
    note: 'A magnetic bearing is marked °M, and needs a GPS position first. Short distances stay in metres. Polars stay in knots.',
  },
  display: 'Display',
  keepAwake: {
    label: 'Keep the screen on',
    hint: 'On Live Session and Start Timer. Recording carries on either way.',
  },
  map: { label: 'Map behind tracks', hint: 'When off, tracks are drawn on a plain background.' },
  about: 'About',
  phoneSettings: { label: 'Permissions', hint: 'Location, motion and notifications' },
  version: 'Version',
};
