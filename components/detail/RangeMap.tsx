import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { sceneryImages } from '../../assets/images/scenery';
import regionCenters from '../../assets/images/scenery/regionCenters.json';
import type { Species } from '../../store/catalog/catalog';
import { BeetleImage } from '../beetle/BeetleImage';
import { useLocale } from '../hooks/useAppStore';
import { Artboard, Layer } from '../scenery/Artboard';
import { Scenery } from '../scenery/Scenery';
import { colors, controlTones, radii } from '../theme';

const MAP = sceneryImages['map-world'];
const MARKER_SIZE = 60;
/** Open water, where the marker covers no land. */
const PACIFIC_OCEAN = { x: 34, y: 140 };
const INDIAN_OCEAN = { x: 246, y: 152 };

export function RangeMap({ species: { id, regions }, width }: { species: Species; width: number }): ReactNode {
  const { getSpeciesText } = useLocale();
  const scale = width / MAP.width;
  const pin = regionCenters[regions[0]];
  const marker = regions[0].endsWith('america') ? PACIFIC_OCEAN : INDIAN_OCEAN;
  const pinColor = controlTones.accent.shadow;
  return (
    <View accessible role="img" aria-label={getSpeciesText(id, 'distribution')}>
      <Artboard size={MAP} scale={scale}>
        <Scenery name="map-world" style={StyleSheet.absoluteFill} />
        {regions.map((region) => (
          <Scenery key={region} name={`map-${region}`} style={StyleSheet.absoluteFill} />
        ))}
        <Svg
          style={StyleSheet.absoluteFill}
          width={width}
          height={MAP.height * scale}
          viewBox={`0 0 ${MAP.width} ${MAP.height}`}
        >
          <Line x1={marker.x} y1={marker.y} x2={pin.x} y2={pin.y} stroke={pinColor} strokeWidth={2} />
          <Circle cx={pin.x} cy={pin.y} r={4} fill={colors.surface.paper} stroke={pinColor} strokeWidth={2} />
        </Svg>
        <Layer {...marker} width={MARKER_SIZE}>
          <View style={styles.marker}>
            <BeetleImage speciesId={id} size={MARKER_SIZE * 0.8 * scale} />
          </View>
        </Layer>
      </Artboard>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface.paper,
  },
});
