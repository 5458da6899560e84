import { renderMap } from './map';

test('labels the two buoys of a gate once', () => {
  const buoys = [
    { lat: 50, lon: -1, label: '2' },
    { lat: 50, lon: -1.001, label: '2' },
  ];

  const { html } = renderMap({
    paths: [{ positions: buoys, color: 'none', width: 1 }],
    lines: [],
    marks: buoys,
    twdDeg: 0,
    windLabel: 'Wind',
  });

  expect(html.match(/<circle/g)).toHaveLength(2);
  expect(html.match(/>2<\/text>/g)).toHaveLength(1);
});
