export const summary = {
  turns: { label: 'Turns', name: 'Tacks and gybes' },
  mapDescription: 'Map of a track of {{distance}} {{unit}}',
  tabs: {
    speed: 'Speed/VMG',
    manoeuvres: 'Manoeuvres',
    wind: 'Wind',
    race: 'Race',
    conditions: 'Conditions',
    debrief: 'Debrief',
    replay: 'Replay',
    coach: 'Ask Coach',
    locked: '{{tab}}, locked',
  },
  status: {
    analysing: 'Analysing your sail…',
    reanalysing: 'Updating the analysis…',
    failed: {
      title: 'This sail could not be analysed',
      message: 'Its track is safe. If the phone’s storage is full, free some space first.',
    },
    empty: {
      title: 'No track to show',
      message:
        'No usable GPS positions were recorded in this time. Use the menu above to edit or delete it.',
    },
    deleted: { title: 'This session was deleted', action: 'Open Recently deleted' },
    recording: {
      title: 'Still recording',
      message: 'The summary appears when you stop the session.',
      action: 'Open Live Session',
    },
  },
  actions: {
    title: 'Session actions',
    editWind: 'Edit wind',
    rename: 'Rename',
    name: 'Session name',
    changeBoat: 'Change boat',
    heading: 'Reanalyse',
    headingSources: {
      course: {
        label: 'On GPS course',
        hint: 'Best if the phone moved or sat near metal. Includes leeway and current.',
      },
      compass: {
        label: 'On compass heading',
        hint: 'Best if the phone stayed fixed to the boat after you levelled it.',
      },
    },
    compare: 'Compare',
    delete: 'Delete session',
    deleted: 'Session moved to Recently deleted.',
  },
  columns: {
    kept: 'Kept',
    recovery: 'Recovery',
    lost: 'Lost',
    gain: 'Gained',
    overstood: 'Overstood',
  },
  legs: {
    title: 'Legs',
    name: '{{kind}} {{number}}',
    kinds: { beat: 'Beat', reach: 'Reach', run: 'Run' },
    nameInRace: '{{name}}, race {{number}}',
    minutes: '{{count}}\u00A0min',
    hint: 'Tap a leg to see it on the map.',
    previous: 'Previous leg',
    next: 'Next leg',
    clear: 'Show all legs',
    targetSpeed: 'target {{value}}',
    targetTwa: 'target {{value}}',
    pctTargetVmg: '{{value}}% of target',
    estimatedTarget: '% polar is estimated: your polar does not reach this wind angle.',
  },
  speed: {
    title: 'Speed',
    description: 'Speed over time. Average {{average}} {{unit}}, top {{top}} {{unit}}.',
    byPointOfSail: 'By point of sail',
    steadyOnly:
      'Steady sailing only, without tacks and gybes. On a race day, only the races count.',
    polarSpeedSource: {
      water: '% polar uses your speed through the water.',
      ground: '% polar uses your speed over the ground.',
      mixed:
        '% polar uses your speed through the water, and over the ground where the log read wrongly.',
    },
    targets: 'Polar targets',
    targetsFootnote:
      'Your polar’s speed and angle for best VMG, and the share of that VMG you made over the ground.',
    missingTarget: 'A dash means that your polar stops short of the angle for best VMG.',
    missingPctPolar:
      'A dash under Polar means that your polar has no target at that wind angle or speed.',
    estimatedTarget: '* Estimated: your polar does not reach these wind angles.',
  },
  polarPrompt: {
    noPolar: {
      message: 'Give this boat a polar to see % polar and targets.',
      action: 'Add a polar',
    },
    noWindSpeed: {
      message: '% polar needs the wind speed as well as its direction.',
      action: 'Add wind speed',
    },
    outOfRange: {
      message:
        'This boat’s polar has no targets for most of this sail’s wind, so there is no % polar.',
      action: 'Open polars',
    },
  },
  heel: {
    title: 'Heel and trim',
    axis: 'Angle',
    description: 'Heel and trim over time. The table below gives each leg’s average.',
    footnote: 'Heel is to either side. Trim is positive with the bow up.',
  },
  manoeuvres: {
    numbered: { tack: 'Tack {{number}}', gybe: 'Gybe {{number}}' },
    grades: 'Grades',
    gradeCount_one: 'Grade {{grade}}, {{count}} manoeuvre',
    gradeCount_other: 'Grade {{grade}}, {{count}} manoeuvres',
    gradeRule: 'Graded on speed kept: A from 85%, B from 75%, C from 65% and D from 55%.',
    context: {
      preStart: 'Before the start',
      rounding: 'Rounding',
      quickPair: 'Quick pair',
      outsideRace: 'Not racing',
    },
    uncounted_one: 'One turn in the list has a label, and is left out of the grades and averages.',
    uncounted_other:
      '{{count}} turns in the list have a label, and are left out of the grades and averages.',
    ungraded:
      'A turn marked – has GPS positions too far apart to grade it. Set your device to record every second.',
    count: {
      tack_one: '{{count}} tack',
      tack_other: '{{count}} tacks',
      gybe_one: '{{count}} gybe',
      gybe_other: '{{count}} gybes',
    },
    fromSide: { port: 'Port to starboard', starboard: 'Starboard to port', both: 'Average' },
    name: '{{type}} to {{side}}',
    shallowGybe: 'Shallow gybe',
    kept: '{{value}}%\u00A0kept',
    recovery: '{{value}}\u00A0s\u00A0recovery',
    turn: '{{value}}°\u00A0turn',
    lost: '{{value}}\u00A0m\u00A0lost',
    gained: '{{value}}\u00A0m\u00A0gained',
    none: {
      title: 'No tacks or gybes',
      message: 'If you did tack or gybe, check that the wind direction is right.',
    },
  },
  manoeuvre: {
    position: '{{number}} of {{total}}',
    previous: 'Previous manoeuvre',
    next: 'Next manoeuvre',
    trace: 'Speed through the turn',
    traceDescription:
      'Speed from 10 seconds before the turn to 30 seconds after. Entry {{entry}} {{unit}}, lowest {{lowest}} {{unit}}.',
    offset: 'Time from the turn',
    entryLine: 'Entry {{speed}}',
    recovered: 'Back to 90% of entry',
    distanceLost: 'Distance lost',
    distanceGained: 'Distance gained',
    mapDescription: 'Map of the track through the turn',
    overlap: 'This turn came soon after the last one, so its entry speed may be low.',
    shallow: 'The boat changed side downwind with only a small change of course.',
  },
  race: {
    laylines: 'Laylines',
    laylinesDescription: 'Map of {{leg}} with the laylines to its windward mark',
    mark: 'Mark',
    layline: { port: 'Port layline', starboard: 'Starboard layline' },
    noTack: 'No tack on this leg',
    laylinesFootnote:
      'Laylines are drawn at your usual upwind angle, {{twa}}°, from where each beat ended. Overstood is how far beyond one you made your last tack, to within about {{tolerance}} m, so less than that does not count as overstanding. It is blank where a wind shift could explain your course.',
    none: { title: 'No laylines', message: 'Laylines need an upwind leg, and this sail has none.' },
    byTack: { upwind: 'Upwind by tack', downwind: 'Downwind by tack' },
    byTackNote:
      'The two tacks were sailed at different times, so a difference between them may be the wind, the waves or the current.',
    side: { port: 'Port', starboard: 'Starboard' },
  },
};
