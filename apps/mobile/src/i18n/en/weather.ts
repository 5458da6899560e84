export const weather = {
  sources: {
    manual: 'Entered by you',
    observed: 'Marked afloat',
    marine: 'Weather model',
    estimated: 'Estimated from your track',
  },
  fields: {
    twd: { label: 'TWD (°)', hint: 'Where it blows from, true' },
    tws: { label: 'TWS (kn)', hint: 'Optional. Gives % polar' },
  },
  dial: {
    cardinalPoints: ['N', 'E', 'S', 'W'],
    description: 'Compass showing the wind from {{twd}} degrees',
    empty: 'Compass with no wind set',
  },
  entry: {
    title: 'Wind',
    save: 'Save wind',
    saved: 'Wind saved',
    scope: {
      preset: {
        title: 'Wind now',
        note: 'Used for the start line, and for the next session that you record in the coming hours.',
      },
      recording: {
        title: 'Wind now',
        note: 'Adds to the wind log. To put an earlier entry right, tap it there.',
      },
      finished: {
        title: 'Whole session',
        note: 'A new direction replaces your entries in the wind log, and a new speed applies to them all. To change only one, tap it there.',
      },
    },
    useEstimate: 'Use the track’s estimate, {{twd}}°',
  },
  fetch: {
    action: 'Fetch Automatically',
    offline: 'Offline – using manual wind',
    failed: 'No wind fetched',
    queued: 'Luffline will fetch it when it can, and will never replace a wind that you set.',
    fetchedTitle: 'Fetched from the weather model',
    fetched: 'A model misses local bends and sea breezes. Save it if it matches what you saw.',
    replaces: 'Saving it replaces everything in the wind log.',
  },
  log: {
    title: 'Wind log',
    modelOverridden: 'Used only where you gave no value',
    remove: 'Remove {{wind}}',
    removed: 'Wind removed',
    correctTitle: 'Wind at {{time}}',
    correct: 'Save correction',
  },
  mark: {
    title: 'Mark wind',
    marked: 'Wind marked: {{wind}}',
    save: 'Mark this wind',
    back: 'Left {{stepDeg}}°',
    veer: 'Right {{stepDeg}}°',
    lastTack: {
      label: 'From last tack',
      hint: 'Halfway between your courses either side of the tack at {{time}}.',
      unavailable: 'Needs a recent tack, with half a minute of sailing either side.',
    },
    headToWind: {
      label: 'Head to wind',
      hint: 'Luff until the sails flap on the centreline, then tap.',
      unavailable: 'Needs the compass. Mount the phone and level it first.',
    },
  },
  errors: {
    noPosition: 'Luffline needs a GPS position to fetch the wind. Wait for one, then try again.',
    noWindCoverage:
      'The weather model does not cover this place and time. Enter the wind yourself.',
    noMarineCoverage: 'The wave and current models do not cover this place and time.',
  },
};
