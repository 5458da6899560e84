export const live = {
  title: 'Live Session',
  status: { recording: 'Recording', paused: 'Paused' },
  pause: 'Pause',
  resume: 'Resume',
  finish: { label: 'Hold to finish', hint: 'Press and hold to finish the session.' },
  stop: { label: 'Hold to stop', hint: 'Press and hold to stop the session.' },
  timer: 'Timer',
  markWind: 'Mark wind',
  setWind: 'Set wind',
  cannotStart: 'Cannot record yet',
  openSettings: 'Open Settings',
  estimated: 'estimated',
  prompts: {
    windDirection: 'Tap to set wind',
    windSpeed: 'Tap to set TWS',
    polar: 'Tap to add polar',
    level: 'Tap to level',
  },
  nothingRecorded: 'No track was recorded, so there was nothing to save.',
  abandonedSessionSaved: '“{{name}}” was left unfinished, and is now saved.',
  touchLock: {
    lock: 'Lock the screen against touches',
    unlock: 'Hold to unlock',
    hint: 'Press and hold to unlock the screen.',
  },
  pages: {
    speed: 'Speed',
    targets: 'Targets',
    helm: 'Helm',
    heel: 'Heel',
    session: 'Session',
    next: 'Next page',
    position: 'Page {{pageNumber}} of {{pageCount}}',
  },
  sessionName: {
    morning: '{{weekday}} morning sail',
    afternoon: '{{weekday}} afternoon sail',
    evening: '{{weekday}} evening sail',
    night: '{{weekday}} night sail',
  },
  gps: {
    off: 'GPS off',
    searching: 'Finding GPS',
    good: 'GPS',
    weak: 'GPS',
    lost: 'No GPS',
    accuracy: 'GPS ±{{accuracyM}} m',
  },
  level: {
    action: 'Level',
    title: 'Level the phone',
    instruction: 'Fix the phone to the boat and hold the boat level. How is the phone mounted?',
    flat: 'Flat, top towards the bow',
    upright: 'Upright, screen facing aft',
    clear: 'No longer mounted',
    done: 'Levelled. Recording heel, trim and heading.',
  },
  location: {
    undetermined: {
      title: 'Luffline needs your location',
      message: 'It records your track and speed from GPS.',
      action: 'Allow location',
    },
    denied: {
      title: 'Location is not allowed',
      message: 'Luffline cannot record without it. In Settings, set Location to “Always”.',
    },
    approximate: {
      title: 'Precise location is off',
      message: 'A rough position gives no track or speed. In Settings, turn on precise location.',
    },
    servicesOff: {
      title: 'Location is switched off',
      message: 'Turn on Location in this phone’s settings, then come back.',
    },
  },
  problems: {
    storageFull: {
      title: 'Storage is full',
      message:
        'Free some space, and leave Luffline running. Your track is saved once there is room.',
    },
    interruption: {
      title: 'Recording was interrupted',
      message: 'Your sail is saved up to that moment. Resume it, or finish it there.',
    },
    locationAccess: {
      title: 'Recording paused',
      message: 'Luffline lost access to your location. Your sail so far is saved.',
    },
    user: { title: 'Paused', message: 'Nothing is recorded until you resume.' },
    searching: {
      title: 'Waiting for GPS',
      message: 'Your track starts as soon as the phone can see the sky.',
    },
    lost: {
      title: 'No GPS signal',
      message:
        'Give the phone a clear view of the sky, and turn off battery saving. Recording carries on by itself.',
    },
    weak: { title: 'Weak GPS', message: 'Give the phone a view of the sky.' },
    compassRejected: {
      title: 'Compass disagrees with GPS',
      message: 'Heading is now your course. Move the phone away from metal, then level it again.',
    },
    whileInUse: {
      title: 'Location is allowed only while in use',
      message: 'This sail keeps recording when locked. To start one from a watch, choose “Always”.',
    },
  },
  backgroundNotification: {
    title: 'Luffline is running',
    body: 'Using GPS for your session or start timer.',
  },
  errors: {
    noBoat: 'Add a boat before you start a session.',
    noLocationAccess: 'Luffline needs precise location to record.',
    sensorStartRefused: 'The phone did not let GPS start. Keep Luffline open and try again.',
    noMotion: 'The motion sensors gave no reading. Check Luffline’s permissions and try again.',
    mountingMismatch: 'The phone is not mounted that way. Try the other choice.',
  },
};
