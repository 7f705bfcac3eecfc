import { type Coordinates, getAreaExtent } from '@crosscourt/domain';
import { type MouseEvent, type ReactElement, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import { PreviewMapArtwork } from './PreviewMapArtwork';
import { getPinImage } from '../../frontend/src/device/map/pinImages';
import type { MapPin, SessionMapProps } from '../../frontend/src/device/map/types';
import { DEMO_HOME_AREA } from '../seed/demoClub';

const DEGREES_PER_KM = getAreaExtent({ center: DEMO_HOME_AREA, radiusKm: 1 });

/** Returns how many km east and south of the demo club `coordinates` are. */
function projectCoordinates({ lat, lng }: Coordinates): { x: number; y: number } {
  return {
    x: (lng - DEMO_HOME_AREA.lng) / DEGREES_PER_KM.lng,
    y: (DEMO_HOME_AREA.lat - lat) / DEGREES_PER_KM.lat,
  };
}

/** A drawn map with working pins and pin placement. It does not pan or zoom. */
export function PreviewSessionMap({ area, pins, onPinPress, onMapPress }: SessionMapProps): ReactElement {
  const [size, setSize] = useState({ width: 1, height: 1 });

  const pixelsPerKm = Math.max(1, Math.min(size.width, size.height)) / (2 * area.radiusKm);
  const center = projectCoordinates(area.center);
  const widthKm = size.width / pixelsPerKm;
  const heightKm = size.height / pixelsPerKm;
  const leftKm = center.x - widthKm / 2;
  const topKm = center.y - heightKm / 2;

  function handleMapClick({ clientX, clientY, currentTarget }: MouseEvent): void {
    const bounds = currentTarget.getBoundingClientRect();
    onMapPress?.({
      lat: DEMO_HOME_AREA.lat - (topKm + (clientY - bounds.top) / pixelsPerKm) * DEGREES_PER_KM.lat,
      lng: DEMO_HOME_AREA.lng + (leftKm + (clientX - bounds.left) / pixelsPerKm) * DEGREES_PER_KM.lng,
    });
  }

  function renderPin(pin: MapPin): ReactElement {
    const { source, width, height } = getPinImage(pin);
    const { x, y } = projectCoordinates(pin.coordinates);

    return (
      <Pressable
        key={pin.id}
        aria-label={pin.label}
        onPress={() => onPinPress?.(pin.id)}
        style={{
          position: 'absolute',
          left: (x - leftKm) * pixelsPerKm - width / 2,
          top: (y - topKm) * pixelsPerKm - height,
          zIndex: pin.isSelected ? 1 : 0,
        }}
      >
        <Image source={source} style={{ width, height }} />
      </Pressable>
    );
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <div aria-label="Drawn map" onClick={handleMapClick} style={{ position: 'absolute', inset: 0 }}>
        <PreviewMapArtwork viewBox={`${leftKm} ${topKm} ${widthKm} ${heightKm}`} />
      </div>
      {pins.map(renderPin)}
    </View>
  );
}
