export const home = {
  startSession: 'Start Session',
  returnToSession: 'Back to Live Session',
  startTimer: 'Start Timer',
  chooseBoat: 'Choose a boat',
  noBoat: 'You need one to record a sail',
  recentSessions: 'Recent sails',
  empty: {
    title: 'No sails yet',
    message: 'Press Start Session when you leave the shore, or import a track you already have.',
    recordingMessage: 'This one appears here when you stop the session.',
  },
};
