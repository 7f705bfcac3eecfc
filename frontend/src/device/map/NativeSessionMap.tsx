import { getAreaExtent, type SearchArea } from '@crosscourt/domain';
import { Fragment, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, Marker, type Region } from 'react-native-maps';

import { getPinImage } from './pinImages';
import type { MapPin, SessionMapProps } from './types';
import { useTheme } from '../../context/ThemeContext';

function buildRegion(area: SearchArea): Region {
  const extent = getAreaExtent(area);
  return {
    latitude: area.center.lat,
    longitude: area.center.lng,
    latitudeDelta: 2 * extent.lat,
    longitudeDelta: 2 * extent.lng,
  };
}

function PinMarker({ pin, onPress }: { pin: MapPin; onPress: () => void }): ReactElement {
  const { source, height } = getPinImage(pin);

  return (
    <Marker
      accessibilityLabel={pin.label}
      coordinate={{ latitude: pin.coordinates.lat, longitude: pin.coordinates.lng }}
      // Android draws a marker's child views blank, so the pin is a bundled image.
      image={source}
      tracksViewChanges={false}
      // Apple Maps ignores `anchor` and centres the image on the coordinate.
      centerOffset={{ x: 0, y: -height / 2 }}
      zIndex={pin.isSelected ? 1 : 0}
      stopPropagation
      onPress={onPress}
    />
  );
}

/** Apple Maps on iOS. Google Maps on Android, where rendering it without an API key crashes the app. */
export function NativeSessionMap({ area, pins, onPinPress, onMapPress }: SessionMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const appearance = useTheme().isDark ? 'dark' : 'light';
  const isInteractive = Boolean(onPinPress ?? onMapPress);

  const { radiusKm } = area;
  const { lat, lng } = area.center;
  const region = useMemo(() => buildRegion({ center: { lat, lng }, radiusKm }), [lat, lng, radiusKm]);

  useEffect(() => {
    mapRef.current?.animateToRegion(region);
  }, [region]);

  function handleMapPress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={appearance}
      ref={mapRef}
      userInterfaceStyle={appearance}
      initialRegion={region}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onPress={handleMapPress}
      style={StyleSheet.absoluteFill}
    >
      {/* Android overwrites the marker at an insertion index, so all markers remount when the ids change. */}
      <Fragment key={pins.map(({ id }) => id).join()}>
        {pins.map((pin) => (
          <PinMarker key={pin.id} pin={pin} onPress={() => onPinPress?.(pin.id)} />
        ))}
      </Fragment>
    </MapView>
  );
}
