import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useIsUnlocked, useLocale, useSetting } from '../hooks/useAppStore';
import { colors, controlTones, targets } from '../theme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { Text } from '../ui/Text';

const RING_SIZE = 116;
const RING_RADIUS = 55;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface AutoButtonProps {
  isRunning: boolean;
  /** The ring restarts when this changes. */
  cardKey: string;
  onStart(): void;
  onLockedPress(): void;
}

export function AutoButton({ isRunning, cardKey, onStart, onLockedPress }: AutoButtonProps): ReactNode {
  const { t } = useLocale();
  const isUnlocked = useIsUnlocked();
  const idleTone = isUnlocked ? 'primary' : 'disabled';
  const tone = isRunning ? 'accent' : idleTone;
  const color = controlTones[tone].content;
  return (
    <View>
      {isRunning && <IntervalRing key={cardKey} />}
      <RoundButton
        label={t(isUnlocked ? 'flashcards.auto' : 'flashcards.autoLocked')}
        tone={tone}
        size={targets.primary}
        onPress={isUnlocked ? onStart : onLockedPress}
      >
        <Icon name={isRunning ? 'stop' : 'play'} size={40} color={color} />
        <Text variant="label" color={color} fit={{ width: 72, lineCount: 1 }}>
          {t(isRunning ? 'flashcards.stop' : 'flashcards.auto')}
        </Text>
        {!isUnlocked && <Badge kind="locked" size={34} inset={-2} />}
      </RoundButton>
    </View>
  );
}

function IntervalRing(): ReactNode {
  const duration = useSetting('autoIntervalSeconds') * 1000;
  const emptyLength = useSharedValue(RING_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: emptyLength.get() }));
  useEffect(
    () => emptyLength.set(withTiming(0, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never })),
    [emptyLength, duration],
  );
  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <AnimatedCircle
          cx={RING_SIZE / 2}
          cy={RING_SIZE / 2}
          r={RING_RADIUS}
          fill="none"
          stroke={colors.surface.paper}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray={RING_LENGTH}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-90deg' }],
  },
});
