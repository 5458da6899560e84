export const onboarding = {
  skip: 'Skip',
  progress: 'Step {{step}} of {{stepCount}}',
  welcome: {
    title: 'Welcome to Luffline',
    message:
      'Record every sail, run the start, and see where speed was won and lost. Recording is free, needs no account, and works without a signal.',
  },
  location: {
    title: 'Record with the screen locked',
    message:
      'Luffline uses GPS for your track and speed, only while you record or run a start. Choose precise location and “Always”, so that it keeps going in a dry bag.',
  },
  // Google Play prescribes "location" and "even when the app is closed or not in use".
  disclosure: {
    title: 'Location in the background',
    message:
      'Luffline collects location data to record your track and run the start timer, even when the app is closed or not in use. Positions go to Luffline’s server only for weather and for Pro sync.',
    accept: 'Agree',
    decline: 'Not now',
  },
  motion: {
    title: 'Measure heel and trim',
    message: 'With the phone fixed to the boat, its motion sensors give heel, trim and heading.',
  },
  notifications: {
    title: 'Know if a recording stops',
    message:
      'Luffline shows when it is recording, and tells you at once if it loses GPS. It sends nothing else.',
  },
  boat: { title: 'What do you sail?', signIn: 'Already have an account? Sign in' },
};
