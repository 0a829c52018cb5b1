import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { BeetleImage } from '../beetle/BeetleImage';
import { WoodSlice } from '../beetle/WoodSlice';
import { useIsReducedMotion, useLocale } from '../hooks/useAppStore';
import { Scenery } from '../scenery/Scenery';
import { colors, radii } from '../theme';
import { Deferred } from '../ui/Deferred';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const CARD_SIZE = { width: 330, height: 456 };

const FLIP_DURATION_MS = 360;
/** The faces swap halfway through the turn, when the card is seen edge-on. */
const FLIP_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: [FLIP_DURATION_MS, 1],
  transitionDelay: [0, FLIP_DURATION_MS / 2],
  transitionTimingFunction: 'ease-in-out',
};
const FADE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'opacity',
  transitionDuration: FLIP_DURATION_MS,
};

interface CardFacesProps {
  speciesId: string;
  isFlipped: boolean;
  scale: number;
}

export function CardFaces({ speciesId, isFlipped, scale }: CardFacesProps): ReactNode {
  const { getSpeciesText } = useLocale();
  return (
    <>
      <CardFace hiddenAngle={180} isVisible={!isFlipped} scale={scale}>
        <Scenery name="card-face" style={StyleSheet.absoluteFill} />
        <BeetleImage speciesId={speciesId} variant="large" size={306 * scale} />
      </CardFace>
      <Deferred>
        <CardFace hiddenAngle={-180} isVisible={isFlipped} scale={scale}>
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
  /** How far this face turns while the other is in front, in degrees. */
  hiddenAngle: number;
  isVisible: boolean;
  scale: number;
}

function CardFace({ hiddenAngle, isVisible, scale, children }: CardFaceProps): ReactNode {
  const isReducedMotion = useIsReducedMotion();
  const angle = isVisible || isReducedMotion ? 0 : hiddenAngle;
  const radius = radii.flashcard * scale;
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[
        styles.face,
        { padding: 10 * scale, borderRadius: radius },
        { opacity: Number(isVisible), transform: [{ perspective: 1200 }, { rotateY: `${angle}deg` }] },
        isReducedMotion ? FADE_TRANSITION : FLIP_TRANSITION,
      ]}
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
