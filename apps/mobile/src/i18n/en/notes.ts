export const notes = {
  title: 'Result and notes',
  add: 'Add your result, notes and rig settings',
  fields: {
    result: { label: 'Result', hint: 'For example “3rd of 22”, or “2, 5, OCS” for a series.' },
    notes: { label: 'Notes', hint: 'What worked, what did not, and what to try next time.' },
    rigSettings: { label: 'Rig settings', hint: 'Rake, rig tension, sails and crew weight.' },
  },
  copyRigSettings: 'Copy the rig settings of {{date}}',
  tooLong: 'Use 4,000 characters or fewer.',
};
