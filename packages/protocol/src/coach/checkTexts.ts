import type { CheckName } from '@luffline/core';

interface CheckText {
  name: string;
  /** Shown when the check ran without a finding. */
  noFault: string;
  /** Shown when the check was skipped. */
  requirement: string;
}

/** The wording of each check, which the app shows and the server quotes. */
export const CHECK_TEXTS: Record<CheckName, CheckText> = {
  tacks: {
    name: 'Tacks',
    noFault: 'No tack stood out as costly.',
    requirement: 'It takes four tacks from full speed, on a track with a fix every few seconds.',
  },
  gybes: {
    name: 'Gybes',
    noFault: 'No gybe stood out as costly.',
    requirement: 'It takes four gybes from full speed, on a track with a fix every few seconds.',
  },
  pointing: {
    name: 'Pointing',
    noFault: 'Your upwind angle cost no clear distance.',
    requirement:
      'It takes several tacks, a wind speed, an imported or hand-built polar, and no current that could explain your angle.',
  },
  sideSpeed: {
    name: 'Port against starboard',
    noFault: 'Just before and after each tack, neither side was clearly slower.',
    requirement:
      'It takes six or more tacks on long beats, and no current that could explain a difference.',
  },
  shifts: {
    name: 'Shifts',
    noFault: 'You showed no costly habit of tacking out of lifts, so any loss may be bad luck.',
    requirement: 'It takes six or more tacks on long beats.',
  },
  laylines: {
    name: 'Laylines',
    noFault: 'Any distance overstood could be a safety margin or a shift.',
    requirement: 'It takes four or more tacks on beats that end at a mark.',
  },
  start: {
    name: 'Start',
    noFault: 'You were not clearly late at the line.',
    requirement: 'It takes a gun from the start timer and a line pinged at both ends.',
  },
  heel: {
    name: 'Heel',
    noFault: 'You were not clearly slower when you heeled more.',
    requirement: 'It takes a mounted, levelled phone and several long tacks.',
  },
};
