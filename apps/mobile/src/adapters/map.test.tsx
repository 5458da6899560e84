import { fireEvent, render, screen } from '@testing-library/react-native';

import { createMapAdapter } from './map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  PROVIDER_GOOGLE: 'google',
}));

function renderMap(onTilesLoaded = () => {}) {
  const MapView = createMapAdapter(true)!;
  render(
    <MapView
      center={{ lat: 50.6, lon: -2.4 }}
      zoomLevel={14.5}
      upBearingDeg={225}
      colors={{ water: '#0000FF', land: '#00FF00', label: '#000000' }}
      onTilesLoaded={onTilesLoaded}
    />,
  );
  return screen.root;
}

test('returns no map without an API key', () => {
  expect(createMapAdapter(false)).toBeNull();
});

test('selects Google as the provider', () => {
  expect(renderMap()).toHaveProp('provider', 'google');
});

test('sets a complete camera', () => {
  expect(renderMap()).toHaveProp('camera', {
    center: { latitude: 50.6, longitude: -2.4 },
    zoom: 14.5,
    heading: 225,
    pitch: 0,
  });
});

test('disables the gestures of the map', () => {
  expect(renderMap().props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test('styles water in the given colour', () => {
  expect(renderMap().props.customMapStyle).toContainEqual({
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: '#0000FF' }],
  });
});

test('reports loaded tiles', () => {
  const onTilesLoaded = jest.fn();

  fireEvent(renderMap(onTilesLoaded), 'mapLoaded');

  expect(onTilesLoaded).toHaveBeenCalledTimes(1);
});
