export const charts = {
  grade: 'Grade {{grade}}',
  showMore: 'Show more ({{count}})',
  track: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    recenter: 'Recentre',
    northUp: 'Show north up',
    windUp: 'Show wind up',
    north: 'N',
    openFullScreen: 'Full screen',
    closeFullScreen: 'Close full screen',
    pctPolar: '% polar',
    sog: 'Speed (kn)',
    legend: 'Colour shows {{metric}}, from {{min}} to {{max}}',
    wind: 'Wind {{wind}}',
    estimated: 'Estimated',
  },
};
