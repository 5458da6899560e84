export const archive = {
  title: 'Your sessions',
  export: {
    label: 'Export all sessions',
    hint: 'One file with every session, boat and polar, to keep or to move to another phone.',
    progress: 'Writing the archive…',
  },
  import: {
    label: 'Import an archive',
    hint: 'Adds the sessions that this phone lacks. Nothing here is replaced.',
    progress: 'Importing the archive…',
    done: 'Archive imported',
    stopped: 'Import stopped',
    incomplete:
      'This archive is damaged or cut short, so some of it may be missing. Export or copy it again, then import it to add the rest.',
    added_zero: 'No sessions were added.',
    added_one: '{{count}} session was added.',
    added_other: '{{count}} sessions were added.',
    existing_one: '{{count}} session was already on this phone.',
    existing_other: '{{count}} sessions were already on this phone.',
  },
  errors: {
    notArchive: 'That is not a Luffline archive. To add a track, press Import on the Sessions tab.',
  },
};
