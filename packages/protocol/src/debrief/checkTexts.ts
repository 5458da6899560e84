import type { CheckName } from '@luffline/core';

interface CheckText {
  name: string;
  /** Shown when the check was skipped. */
  requirement: string;
}

/** The wording of each check, which the app shows and the server quotes. */
export const CHECK_TEXTS: Record<CheckName, CheckText> = {
  tacks: {
    name: 'Tacking habits',
    requirement: 'It takes four tacks from full speed, on a track with a fix every few seconds.',
  },
  gybes: {
    name: 'Gybing habits',
    requirement: 'It takes four gybes from full speed, on a track with a fix every few seconds.',
  },
  pointing: {
    name: 'Pointing',
    requirement:
      'It takes several tacks, a wind speed, an imported or hand-built polar, and no current that could explain your angle.',
  },
  sideSpeed: {
    name: 'Port against starboard',
    requirement: 'It takes logged speed through the water, and six or more tacks on long beats.',
  },
  shifts: {
    name: 'When you tack',
    requirement: 'It takes a wind instrument, and six or more tacks on long beats.',
  },
  laylines: {
    name: 'Laylines',
    requirement: 'It takes a race with a tack onto the layline of a windward mark.',
  },
  start: {
    name: 'Start',
    requirement: 'It takes a gun and a line, from the start timer or set on the Race tab.',
  },
  roundings: {
    name: 'Roundings',
    requirement: 'It takes a race with marks, on a track with a fix every few seconds.',
  },
  heel: {
    name: 'Heel',
    requirement: 'It takes a mounted, levelled phone and several long tacks.',
  },
};
