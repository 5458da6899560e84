export const charts = {
  grade: 'Grade {{grade}}',
  showMore: 'Show more ({{count}})',
  track: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    recenter: 'Recentre',
    pctPolar: '% polar',
    sog: 'Speed (kn)',
    legend: 'Colour shows {{metric}}, from {{min}} to {{max}}',
    wind: 'Wind {{wind}}',
    estimated: 'Estimated',
  },
};
