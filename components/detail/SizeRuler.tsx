import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Species } from '../../store/catalog/catalog';
import { getImageMetadata } from '../../store/catalog/images';
import { placeOnRuler, UNITS_PER_MM } from '../../store/catalog/rulerRules';
import { BeetleImage } from '../beetle/BeetleImage';
import { useLocale } from '../hooks/useAppStore';
import { Artboard, BeetleLayer, Layer, SceneryLayer } from '../scenery/Artboard';
import { colors, controlTones, radii, spacing } from '../theme';
import { Text } from '../ui/Text';

// Lengths are in the design units of the ruler image.
const WIDTH = 358;
const ZERO_X = 14;
const MARKS_CM = [0, 5, 10, 15, 20];
const TAG_HEIGHT = 44;
const HAND_AREA_HEIGHT = 216;
/** Makes the hand 11.5 cm from wrist to fingertip, about that of a four-year-old. */
const HAND_WIDTH = 175;
const LENS_SIZE = 150;
const MAX_MAGNIFIED_MM = 40;
const GREEN = controlTones.primary.background;

/** The largest recorded beetle and a child's hand, to the same scale. */
export function SizeRuler({ species: { id, sizeMm }, width }: { species: Species; width: number }): ReactNode {
  const { t, intlTag } = useLocale();
  const scale = width / WIDTH;
  const { imageSize, rotation, centerOffset } = placeOnRuler(getImageMetadata(id).bodyAxis, sizeMm.max);
  const isMagnified = sizeMm.max <= MAX_MAGNIFIED_MM;
  const rulerY = TAG_HEIGHT + (isMagnified ? LENS_SIZE - 30 : imageSize * 0.7);
  const beetle = { x: ZERO_X + centerOffset, y: rulerY - Math.max(imageSize * 0.34, 10) };
  const lens = { x: WIDTH - LENS_SIZE / 2 - 8, y: LENS_SIZE / 2 + 8 };
  const tailX = ZERO_X + sizeMm.max * UNITS_PER_MM;
  const height = rulerY + HAND_AREA_HEIGHT;
  const sizeText =
    sizeMm.max < 10
      ? t('detail.sizeMillimetres', { size: sizeMm.max })
      : t('detail.sizeCentimetres', { size: (sizeMm.max / 10).toLocaleString(intlTag) });

  return (
    <View accessible role="img" aria-label={sizeText} testID="size-ruler">
      <Artboard size={{ width: WIDTH, height }} scale={scale}>
        <SceneryLayer name="ruler" x={WIDTH / 2} y={rulerY + 20} width={WIDTH} />
        {MARKS_CM.map((centimetres) => (
          <Layer key={centimetres} x={ZERO_X + centimetres * 10 * UNITS_PER_MM} y={rulerY + 25} width={30}>
            <Text variant="label" size={14 * scale}>
              {String(centimetres)}
            </Text>
          </Layer>
        ))}
        <Svg style={StyleSheet.absoluteFill} width={width} height={height * scale} viewBox={`0 0 ${WIDTH} ${height}`}>
          <Line
            x1={tailX}
            y1={TAG_HEIGHT - 8}
            x2={tailX}
            y2={rulerY}
            stroke={GREEN}
            strokeWidth={2}
            strokeDasharray="5 4"
          />
          {isMagnified && (
            <Line
              x1={beetle.x}
              y1={beetle.y}
              x2={lens.x}
              y2={lens.y}
              stroke={GREEN}
              strokeWidth={3}
              strokeDasharray="0.1 7"
              strokeLinecap="round"
            />
          )}
        </Svg>
        <BeetleLayer
          speciesId={id}
          variant={isMagnified ? 'thumbnail' : 'large'}
          {...beetle}
          width={imageSize}
          rotate={rotation}
        />
        {isMagnified && (
          <Layer {...lens} width={LENS_SIZE}>
            <View testID="magnifier" style={styles.lens}>
              <BeetleImage speciesId={id} size={LENS_SIZE * 0.78 * scale} />
            </View>
          </Layer>
        )}
        <Layer x={Math.min(Math.max(tailX, 60), WIDTH - 70)} y={TAG_HEIGHT / 2 + 4} width={190} height={TAG_HEIGHT}>
          <View style={styles.tag}>
            <Text
              variant="label"
              color={colors.text.onDark}
              size={18 * scale}
              fit={{ width: 124 * scale, lineCount: 1 }}
            >
              {sizeText}
            </Text>
          </View>
        </Layer>
        <Layer x={306} y={rulerY + 117} width={160} height={64}>
          <View style={styles.sleeve} />
        </Layer>
        <SceneryLayer name="child-hand" x={126} y={rulerY + 128} width={HAND_WIDTH} rotate={-90} />
        <Layer x={294} y={rulerY + 176} width={128} height={44}>
          <Text variant="label" isCentered color={colors.surface.canopy} fit={{ width: 124 * scale, lineCount: 2 }}>
            {t('detail.yourHand')}
          </Text>
        </Layer>
      </Artboard>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.parentButton, backgroundColor: GREEN },
  lens: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 7,
    borderColor: GREEN,
    backgroundColor: colors.surface.paper,
  },
  sleeve: {
    ...StyleSheet.absoluteFill,
    borderTopEndRadius: radii.group,
    borderBottomEndRadius: radii.group,
    backgroundColor: colors.surface.sleeve,
  },
});
