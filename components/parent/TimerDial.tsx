import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { FEATURED } from '../beetle/featuredSpecies';
import { useLocale } from '../hooks/useAppStore';
import { Artboard, BeetleLayer, Layer } from '../scenery/Artboard';
import { colors, controlTones } from '../theme';
import { Text } from '../ui/Text';

const SIZE = 200;
const CENTER = SIZE / 2;
const RADIUS = 84;
const TICK_RADIUS = 68;
const TEXT_BOX = { width: 108, lineCount: 1 };

/** A clock face on which a ladybird has walked `minutes` of an hour. `null` is Off. */
export function TimerDial({ minutes }: { minutes: number | null }): ReactNode {
  const { t } = useLocale();
  const fraction = (minutes ?? 0) / 60;
  const angle = 2 * Math.PI * fraction;
  const circle = { cx: CENTER, cy: CENTER, fill: 'none', transform: `rotate(-90 ${CENTER} ${CENTER})` };
  return (
    <View accessible style={styles.dial}>
      <Artboard size={{ width: SIZE, height: SIZE }} scale={1}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} r={RADIUS} fill={colors.surface.group} stroke={colors.border} strokeWidth={16} />
          <Circle
            {...circle}
            r={TICK_RADIUS}
            stroke={colors.surface.paperShadow}
            strokeWidth={6}
            strokeDasharray={[2, (2 * Math.PI * TICK_RADIUS) / 12 - 2]}
          />
          {minutes !== null && (
            <Circle
              {...circle}
              r={RADIUS}
              stroke={controlTones.primary.background}
              strokeWidth={16}
              strokeLinecap="round"
              strokeDasharray={[angle * RADIUS, 2 * Math.PI * RADIUS]}
            />
          )}
        </Svg>
        <Layer x={CENTER} y={CENTER} width={SIZE}>
          <Text variant="display" size={minutes === null ? 34 : 52} isCentered fit={TEXT_BOX}>
            {minutes === null ? t('timer.off') : String(minutes)}
          </Text>
          <Text variant="caption" isCentered color={colors.text.secondary} fit={TEXT_BOX}>
            {minutes === null ? t('timer.noLimit') : t('timer.minutesUnit', { count: minutes })}
          </Text>
        </Layer>
        <BeetleLayer
          speciesId={FEATURED.ladybird}
          x={CENTER + RADIUS * Math.sin(angle)}
          y={CENTER - RADIUS * Math.cos(angle)}
          width={52}
          rotate={360 * fraction + 90}
        />
      </Artboard>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
});
