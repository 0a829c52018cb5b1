import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { BeetleImage } from '../beetle/BeetleImage';
import { WoodSlice } from '../beetle/WoodSlice';
import { useIsReducedMotion, useLocale } from '../hooks/useAppStore';
import { Scenery } from '../scenery/Scenery';
import { colors, radii } from '../theme';
import { Deferred } from '../ui/Deferred';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const CARD_SIZE = { width: 330, height: 456 };

interface CardFacesProps {
  speciesId: string;
  isFlipped: boolean;
  scale: number;
}

export function CardFaces({ speciesId, isFlipped, scale }: CardFacesProps): ReactNode {
  const { getSpeciesText } = useLocale();
  const flipProgress = useDerivedValue<number>(() =>
    withTiming(isFlipped ? 1 : 0, { duration: 360, reduceMotion: ReduceMotion.Never }),
  );
  return (
    <>
      <CardFace side={0} flipProgress={flipProgress} isVisible={!isFlipped} scale={scale}>
        <Scenery name="card-face" style={StyleSheet.absoluteFill} />
        <BeetleImage speciesId={speciesId} variant="large" size={306 * scale} />
      </CardFace>
      <Deferred>
        <CardFace side={1} flipProgress={flipProgress} isVisible={isFlipped} scale={scale}>
          <WoodSlice speciesId={speciesId} size={184 * scale} />
          <Text
            variant="display"
            size={44 * scale}
            isCentered
            color={colors.text.onDark}
            fit={{ width: 280 * scale, lineCount: 3 }}
            style={{ marginVertical: 20 * scale }}
          >
            {getSpeciesText(speciesId, 'name')}
          </Text>
        </CardFace>
      </Deferred>
    </>
  );
}

interface CardFaceProps extends PropsWithChildren {
  /** The value of `flipProgress` at which this face is in front. */
  side: 0 | 1;
  flipProgress: DerivedValue<number>;
  isVisible: boolean;
  scale: number;
}

function CardFace({ side, flipProgress, isVisible, scale, children }: CardFaceProps): ReactNode {
  const isReducedMotion = useIsReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const turn = flipProgress.get() - side;
    return {
      opacity: isReducedMotion ? 1 - Math.abs(turn) : Number(Math.abs(turn) < 0.5),
      transform: [{ perspective: 1200 }, { rotateY: `${isReducedMotion ? 0 : turn * 180}deg` }],
    };
  });
  const radius = radii.flashcard * scale;
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[styles.face, { padding: 10 * scale, borderRadius: radius }, animatedStyle]}
    >
      <View style={[styles.picture, { borderRadius: radius * 0.7 }]}>{children}</View>
      <View
        style={[styles.corner, { padding: 18 * scale, borderTopStartRadius: radius, borderBottomEndRadius: radius }]}
      >
        <Icon name="flip" size={32 * scale} color={colors.surface.cardBack} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.surface.paper,
    borderBottomWidth: 6,
    borderColor: colors.surface.paperShadow,
  },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface.cardBack,
  },
  corner: { position: 'absolute', end: 0, bottom: 0, backgroundColor: colors.surface.paper },
});
