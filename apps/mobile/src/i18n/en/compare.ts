export const compare = {
  title: 'Compare',
  session: { first: 'Sail A', second: 'Sail B' },
  choose: { first: 'Choose sail A', second: 'Choose sail B' },
  concurrent: 'Sailed at the same time',
  otherSessions: 'Other sails',
  loading: 'Comparing the sails…',
  hint: {
    title: 'Any two sessions or races',
    message: 'If two boats sailed together, you also see who was ahead, leg by leg.',
  },
  importRival: 'Import a rival’s track',
  sameSession: 'Both sides show the same sail. Choose another session or race for one of them.',
  empty: {
    title: 'Nothing to compare yet',
    message: 'Record or import two sails, and see where each one was faster.',
  },
  oneSession: {
    title: 'One more sail to go',
    message: 'Sail again, import a rival’s track, or compare two races of this session.',
  },
  noWind: '“{{name}}” has no wind direction, which legs, wind angles and manoeuvres need.',
  totals: {
    title: 'Wind and totals',
    estimatedWind: '* Estimated from the track.',
    upwindVmg: 'Upwind VMG',
    downwindVmg: 'Downwind VMG',
    upwindTwa: 'Upwind angle',
    noPolar: '% polar needs a polar for the boat, and a wind speed.',
  },
  speed: {
    title: 'Speed by wind angle',
    description: 'Average speed at each true wind angle, for {{first}} and {{second}}.',
    none: 'There is not enough steady sailing in a known wind to draw this.',
  },
  manoeuvres: {
    tack: 'Tacks',
    gybe: 'Gybes',
    count: 'Number',
  },
};
