import type { Manoeuvre, Sample } from '@luffline/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildVertices } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderWithServices } from '@test/support/renderWithServices';
import { fireGesture, pressControl } from '@test/support/userActions';

import type { MapComponent, MapProps } from '@/ports/views';

import { TrackView } from './TrackView';

type Props = ComponentProps<typeof TrackView>;

/** A straight track of 2 km, whose middle is at longitude 0.008983. */
const VERTICES = buildVertices(Array(201).fill({}));
const PROPS: Props = { description: 'Track', tracks: [{ vertices: VERTICES, color: 'blue' }] };
/** The screen point of the middle of the track, in a view of 726 by 260 points. */
const TRACK_MIDDLE = { x: 363, y: 141 };

const FakeMapView: MapComponent = () => null;

async function renderTrack(props: Partial<Props> = {}, MapView: MapComponent | null = FakeMapView) {
  const phone = await launchTestPhone({ ports: { MapView } });
  renderWithServices(phone, <TrackView {...PROPS} {...props} />);
  return phone;
}

function getMapProps() {
  return screen.UNSAFE_getByType(FakeMapView).props as MapProps;
}

function getBackgrounds() {
  return {
    hasMap: screen.UNSAFE_queryByType(FakeMapView) !== null,
    isPlain: screen.queryByTestId('plain-background', { includeHiddenElements: true }) !== null,
  };
}

function buildBoats(vertexIndex: number) {
  return [{ position: VERTICES[vertexIndex], headingDeg: 90, color: 'red' }];
}

function buildPlayback(t: number) {
  const tracks = [VERTICES.map((vertex) => ({ ...vertex, smoothedHeadingDeg: 90 }) as Sample)];
  return { t, liveT: { get: () => t }, tracks, highlights: [], followedIndices: [0] };
}

describe('background', () => {
  test('is plain without a map key', async () => {
    await renderTrack({}, null);

    expect(getBackgrounds()).toEqual({ hasMap: false, isPlain: true });
  });

  test('is plain above the map while tiles load', async () => {
    await renderTrack();

    expect(getBackgrounds()).toEqual({ hasMap: true, isPlain: true });
  });

  test('stays the map once tiles have loaded', async () => {
    const { clock } = await renderTrack();

    act(() => getMapProps().onTilesLoaded());
    act(() => clock.advanceBy(60_000));

    expect(getBackgrounds()).toEqual({ hasMap: true, isPlain: false });
  });

  test('is plain when no tiles load within 10 s', async () => {
    const { clock } = await renderTrack();

    act(() => clock.advanceBy(10_000));

    expect(getBackgrounds()).toEqual({ hasMap: false, isPlain: true });
  });

  test('is plain offline', async () => {
    const { standIns } = await renderTrack();

    act(() => standIns.network.setOnline(false));

    expect(getBackgrounds()).toEqual({ hasMap: false, isPlain: true });
  });

  test('is plain when the map is off in Settings', async () => {
    const { services } = await renderTrack();

    act(() => void services.settingsStore.setState({ isMapEnabled: false }));

    expect(getBackgrounds()).toEqual({ hasMap: false, isPlain: true });
  });

  test('tries the map again after a reconnection', async () => {
    const { clock, standIns } = await renderTrack();
    act(() => clock.advanceBy(10_000));

    act(() => standIns.network.setOnline(false));
    act(() => standIns.network.setOnline(true));

    expect(getBackgrounds().hasMap).toBe(true);
  });
});

describe('viewport', () => {
  test('is centred on a track that crosses the antimeridian', async () => {
    await renderTrack({
      tracks: [{ vertices: buildVertices([{ lon: 179.99 }, { lon: -179.97 }]) }],
    });

    expect(getMapProps().center.lon).toBeCloseTo(-179.99, 6);
  });

  test('fits only the part of a track that is sailing', async () => {
    await renderTrack({
      tracks: [
        { vertices: buildVertices([{ lon: 0 }, { lon: 0.02 }, { lon: 1, isSailing: false }]) },
      ],
    });

    expect(getMapProps().center.lon).toBeCloseTo(0.01, 6);
  });

  test('a pinch to four times the size zooms the map by two levels', async () => {
    await renderTrack();
    const { zoomLevel } = getMapProps();

    await fireGesture('track-pinch', { scale: 1 }, { scale: 4 });

    expect(getMapProps().zoomLevel - zoomLevel).toBeCloseTo(2);
  });

  test('a drag by half of the track centres the map on its start', async () => {
    await renderTrack();

    await fireGesture('track-pan', { translationX: 0 }, { translationX: 339 });

    expect(getMapProps().center.lon).toBeCloseTo(0, 6);
  });

  test('Recentre undoes a drag', async () => {
    await renderTrack();
    await fireGesture('track-pan', { translationX: 0 }, { translationX: 339 });

    await pressControl('Recentre');

    expect(getMapProps().center.lon).toBeCloseTo(0.008983, 6);
  });

  test('a vertical drag fails the pan, so that the screen scrolls', async () => {
    await renderTrack();

    expect(getByGestureTestId('track-pan')).toMatchObject({ config: { failOffsetYEnd: 8 } });
  });

  test('is wind up when it has a wind to draw at the top', async () => {
    await renderTrack({ windUpDeg: 225 });

    expect(getMapProps().upBearingDeg).toBe(225);
  });

  test('the compass switches it to north up', async () => {
    await renderTrack({ windUpDeg: 225 });

    await pressControl('Show north up');

    expect(getMapProps().upBearingDeg).toBe(0);
  });

  test('centres on the followed boat', async () => {
    await renderTrack({ playback: buildPlayback(VERTICES[50].t) });

    expect(getMapProps().center.lon).toBeCloseTo(0.004492, 5);
  });

  test('stays centred on the followed boat through a pinch', async () => {
    await renderTrack({ playback: buildPlayback(VERTICES[50].t) });

    await fireGesture('track-pinch', { scale: 1 }, { scale: 2, focalX: 10, focalY: 10 });

    expect(getMapProps().center.lon).toBeCloseTo(0.004492, 5);
  });
});

test('a tap on a manoeuvre marker reports the manoeuvre', async () => {
  const tack = { ...VERTICES[100], type: 'tack', grade: 'B' } as unknown as Manoeuvre;
  const onManoeuvrePress = jest.fn();
  await renderTrack({ manoeuvres: [tack], onManoeuvrePress });

  await fireGesture('track-tap', TRACK_MIDDLE);

  expect(onManoeuvrePress).toHaveBeenCalledWith(tack);
});

test('Full screen opens a second map', async () => {
  await renderTrack();

  await pressControl('Full screen');

  expect(screen.UNSAFE_getAllByType(FakeMapView)).toHaveLength(2);
});

test('a tap on the water reports its position', async () => {
  const onPositionPress = jest.fn();
  await renderTrack({ onPositionPress });

  await fireGesture('track-tap', TRACK_MIDDLE);

  expect(onPositionPress.mock.calls[0][0].position.lon).toBeCloseTo(0.008983, 6);
});

test('a handle that is dragged by half of the track is dropped at its middle', async () => {
  const onDrop = jest.fn();
  await renderTrack({ handles: [{ name: 'Mark 1', label: '1', position: VERTICES[0], onDrop }] });

  await fireGesture('map-handle-Mark 1', { translationX: 0 }, { translationX: 339 });

  expect(onDrop.mock.calls[0][0].position.lon).toBeCloseTo(0.008983, 6);
});

test('a screen reader moves a handle by ten points', async () => {
  const onDrop = jest.fn();
  await renderTrack({ handles: [{ name: 'Mark 1', label: '1', position: VERTICES[0], onDrop }] });

  fireEvent(screen.getByLabelText('Mark 1'), 'accessibilityAction', {
    nativeEvent: { actionName: 'right' },
  });

  expect(onDrop.mock.calls[0][0].position.lon).toBeCloseTo(0.000265, 6);
});

test.each(['track-pan', 'track-pinch', 'map-handle-Pin'])(
  'every callback of %s is a worklet, so it runs on the UI thread',
  async (testId) => {
    await renderTrack({
      handles: [{ name: 'Pin', label: 'Pin', position: VERTICES[0], onDrop: () => {} }],
    });

    expect(getByGestureTestId(testId)).toHaveProperty(
      'handlers.isWorklet',
      expect.not.arrayContaining([false]),
    );
  },
);

test.each([
  ['moving a boat', () => screen.rerender(<TrackView {...PROPS} boats={buildBoats(50)} />)],
  ['zooming', () => pressControl('Zoom in')],
])('%s does not rebuild the track', async (_, changeView) => {
  await renderTrack({ boats: buildBoats(0) });
  const pathProps = screen.UNSAFE_getByProps({ stroke: 'blue' }).props;

  await changeView();

  expect(screen.UNSAFE_getByProps({ stroke: 'blue' }).props).toBe(pathProps);
});
