import type { LossKind } from '@luffline/core';

export interface Advice {
  title: string;
  evidence: string;
  drill: string;
}

export const DRILLS: Record<LossKind, Omit<Advice, 'evidence'>> = {
  lateStart: {
    title: 'Time and distance to the line',
    drill:
      'Pick a buoy, set one minute on the timer, and pass it at full speed on zero. Repeat until you are within 2 s.',
  },
  earlyStart: {
    title: 'Holding back from the line',
    drill:
      'Take a transit along the line. Hold the boat two lengths behind it for 30 s, then sheet in and cross at full speed on zero.',
  },
  slowStart: {
    title: 'Accelerating off the line',
    drill:
      'Stop beside a buoy, then bear away, sheet in and time how long full speed takes. Begin that much before the gun, with room to leeward.',
  },
  wrongEnd: {
    title: 'Finding the favoured end',
    drill:
      'Go head to wind on the line at five minutes and again at two. Start in the third of the line that your bow points towards.',
  },
  slowBeat: {
    title: 'Holding speed upwind',
    drill:
      'Sail five minutes close-hauled, calling the speed aloud. As soon as it drops, ease a little and bear away until it is back, and only then point again.',
  },
  slowReach: {
    title: 'Holding speed on a reach',
    drill:
      'Reach between two marks with the sheets always moving: ease until the luff lifts, then trim. Head up in the lulls and bear away in the gusts.',
  },
  slowRun: {
    title: 'Holding speed downwind',
    drill:
      'Sail a run calling the pressure in the sheet. Head up as soon as it goes light, before the speed drops, and soak down only when it is back. Look astern for gusts and clear air.',
  },
  stop: {
    title: 'Getting going after a stop',
    drill:
      'Watch the stop in Replay and name its cause: a capsize, a penalty turn, a wrap or a hole in the wind. Rehearse that recovery five times, timing each from stopped to full speed.',
  },
  tack: {
    title: 'Consistent tacks',
    drill:
      'Sail ten tacks a minute apart. Start each turn gently from full speed, come out a few degrees low with the sheets just eased, and trim on as the speed returns.',
  },
  doubleTack: {
    title: 'Tacking into a clear lane',
    drill:
      'Before each tack, look over your shoulder and name the lane that you will hold for a minute. Then practise pairs of tacks, waiting for full speed between them.',
  },
  gybe: {
    title: 'Consistent gybes',
    drill:
      'Sail ten gybes a minute apart. Turn only as fast as the sails can be brought across, and come out a little high until the speed returns.',
  },
  doubleGybe: {
    title: 'Gybing into clear air',
    drill:
      'Before each gybe, look astern and name the lane that you will hold for a minute. Then practise pairs of gybes, waiting for full speed between them.',
  },
  windwardRounding: {
    title: 'Windward mark roundings',
    drill:
      'Round one buoy ten times. Arrive at full speed with the last tack well behind you, ease the main to bear away with little rudder, and have the sails drawing before you tidy up.',
  },
  leewardRounding: {
    title: 'Leeward mark roundings',
    drill:
      'Round one buoy ten times. Be set up for the next leg three lengths out, go in wide and come out tight, and sheet in as fast as the boat turns.',
  },
  wingRounding: {
    title: 'Wing mark roundings',
    drill:
      'Sail figures of eight between two buoys on a reach. Make one smooth turn at each, and keep the sails drawing all the way round.',
  },
  overstand: {
    title: 'Calling the layline',
    drill:
      'Tack short of the layline and make your last tack within ten lengths of the mark, where it is easy to judge.',
  },
  shifts: {
    title: 'Staying on the lifted tack',
    drill:
      'Note your average heading on each tack before the start. Stay on when you are above it, and tack when you are 5° below it.',
  },
  extraDistance: {
    title: 'Sailing the shorter course',
    drill:
      'Sail a lap always on the tack or gybe that points nearer the mark, changing when a shift reverses that. Stay inside the laylines until the last fifth of each leg.',
  },
};
