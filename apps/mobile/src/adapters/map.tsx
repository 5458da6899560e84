import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type MapStyleElement } from 'react-native-maps';

import type { MapColors, MapComponent, MapProps } from '@/ports/views';

/** Reduces the map to coastline and place names, in the colours of the theme. */
function createMapStyle({ water, land, label }: MapColors): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: water }] },
    { featureType: 'poi', stylers: hidden },
    { featureType: 'road', stylers: hidden },
    { featureType: 'transit', stylers: hidden },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

function GoogleMap({
  center,
  zoomLevel,
  upBearingDeg,
  colors,
  onTilesLoaded,
}: MapProps): ReactElement {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // Android reads `heading` and `pitch` without checking that they are present.
      camera={{
        center: { latitude: center.lat, longitude: center.lon },
        zoom: zoomLevel,
        heading: upBearingDeg,
        pitch: 0,
      }}
      customMapStyle={createMapStyle(colors)}
      scrollEnabled={false}
      zoomEnabled={false}
      zoomControlEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={() => onTilesLoaded()}
    />
  );
}

/** Returns null in a build without a key for this platform, where mounting the map would crash. */
export function createMapAdapter(hasApiKey: boolean): MapComponent | null {
  return hasApiKey ? GoogleMap : null;
}
