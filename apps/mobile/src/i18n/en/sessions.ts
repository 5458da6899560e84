export const sessions = {
  title: 'Sessions',
  empty: {
    title: 'No sessions yet',
    message:
      'Record a sail from Home, or import tracks from a watch, a logger or your instruments.',
  },
  compare: 'Compare',
  owner: { label: 'Whose sessions', own: 'Yours ({{count}})', rivals: 'Rivals ({{count}})' },
  search: 'Search names, boats and notes',
  noMatch: {
    title: 'No match',
    message: 'Try a word from a session’s name, boat, result or notes.',
  },
  row: {
    windDirection: 'wind\u00A0{{twd}}',
    wind: 'wind\u00A0{{twd}},\u00A0{{tws}}',
    estimatedWind: 'wind\u00A0{{twd}}, estimated',
    result: 'Result: {{result}}',
    analysing: 'Waiting for analysis',
  },
  processing: 'Analysing sail {{number}} of {{total}}',
  export: {
    gpx: { label: 'Export GPX', hint: 'With its wind, races and notes' },
    csv: { label: 'Export CSV', hint: 'One row a second, for a spreadsheet' },
  },
  waypoints: {
    pin: 'Race {{race}} pin end',
    boatEnd: 'Race {{race}} boat end',
    mark: 'Race {{race}} mark {{mark}}',
  },
  deleted: {
    title: 'Recently deleted',
    retention: 'A deleted session stays here for 30 days, and is then removed for good.',
    emptyTitle: 'Nothing deleted',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    restore: 'Restore',
    restored: '“{{name}}” is back in Sessions.',
    purge: 'Delete now',
    purgeAll: 'Delete all now',
    purgeAllMessage: '{{count}} sessions and their tracks will be removed. This cannot be undone.',
    purgeMixedMessage:
      '{{count}} sessions and their tracks will be removed, including {{ownCount}} of your own. This cannot be undone.',
    purgeTitle: 'Delete for good?',
    purgeMessage: '“{{name}}” and its track will be removed. This cannot be undone.',
  },
};
