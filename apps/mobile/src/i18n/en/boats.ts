import { instruments } from './instruments';

export const boats = {
  title: 'Boats',
  add: 'Add a boat',
  newTitle: 'New boat',
  save: 'Save boat',
  yourBoats: 'Your boats',
  rivals: 'Rivals',
  active: 'Active',
  rival: 'Rival',
  unowned: 'Not in your account',
  empty: {
    title: 'No boats yet',
    message: 'Add the boat you sail. Its sessions, polars and progress are kept together.',
  },
  fields: {
    name: 'Boat name',
    className: 'Class (optional)',
    classHint: 'For example ILCA 7, Snipe or J/70.',
    hullType: 'Hull type',
    lengthM: {
      label: 'Length (m, optional)',
      hint: 'Gives the distance to the start line in boat lengths.',
    },
    bowOffsetM: {
      label: 'Phone to bow (m, optional)',
      hint: 'Pings, the distance to the line and start reports are then measured from the bow.',
    },
    isRival: 'A rival’s boat',
    rivalHint: 'For tracks you import to compare with yours.',
  },
  errors: {
    hasSessions: 'This boat still has sessions, so it cannot be deleted.',
    length: 'Enter a length from 1 to 60 m, or leave it empty.',
    bowOffset: 'Enter a distance from 0 m up to the boat’s length, or leave it empty.',
  },
  hullType: { keelboat: 'Keelboat', dinghy: 'Dinghy' },
  polars: { title: 'Polars', none: 'Add one to see your speed against target' },
  instruments,
  deletion: {
    action: 'Delete boat',
    title: 'Delete {{name}}?',
    message: 'The boat and its polars will be deleted. This cannot be undone.',
    blocked_one:
      'This boat has {{count}} session, so it cannot be deleted. Delete the session or move it to another boat first.',
    blocked_other:
      'This boat has {{count}} sessions, so it cannot be deleted. Delete them or move them to another boat first.',
    blockedByDeleted_one:
      'This boat has {{count}} session in Recently deleted. Delete it for good before you delete the boat.',
    blockedByDeleted_other:
      'This boat has {{count}} sessions in Recently deleted. Delete them for good before you delete the boat.',
  },
};
