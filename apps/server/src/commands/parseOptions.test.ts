import { parseBoundingBox } from './parseOptions';

test('parses a box that crosses longitude 180', () => {
  expect(parseBoundingBox('170, -40.5, -170, -30')).toEqual({
    west: 170,
    south: -40.5,
    east: -170,
    north: -30,
  });
});

test.each(['', '1,2,3', '1,,3,4', 'a,2,3,4', '0,51,1,50', '0,50,181,51', '0,50,1,91'])(
  'rejects "%s"',
  (text) => {
    expect(() => parseBoundingBox(text)).toThrow('--bbox must be WEST,SOUTH,EAST,NORTH');
  },
);
