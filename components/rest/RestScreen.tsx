import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FEATURED } from '../beetle/featuredSpecies';
import { useLocale } from '../hooks/useAppStore';
import { useOpeningSpeech } from '../hooks/useScreenFocus';
import { useViewport } from '../hooks/useViewport';
import { Artboard, BeetleLayer, fitScale, Layer, SceneryLayer } from '../scenery/Artboard';
import { Scenery } from '../scenery/Scenery';
import { colors, spacing } from '../theme';
import { ChildScreen } from '../ui/ChildScreen';
import { HeaderSpacer } from '../ui/Header';
import { Keyframes } from '../ui/Keyframes';
import { LockButton } from '../ui/LockButton';
import { Text } from '../ui/Text';
import { RestProgress } from './RestProgress';

const ART_SIZE = { width: 390, height: 380 };
const TEXT_HEIGHT = 230;
const SNORES = [
  { x: 150, y: 160, size: 18 },
  { x: 172, y: 134, size: 26 },
  { x: 200, y: 102, size: 36 },
];

export function RestScreen(): ReactNode {
  const { t } = useLocale();
  const { contentWidth, contentHeight, isLandscape } = useViewport();
  const columnWidth = isLandscape ? contentWidth / 2 : contentWidth;
  const scale = fitScale(ART_SIZE, columnWidth, isLandscape ? contentHeight : contentHeight - TEXT_HEIGHT);
  const textWidth = Math.min(420, columnWidth - spacing.xxl);
  useOpeningSpeech('phrases/rest');

  return (
    <View style={styles.screen}>
      <Keyframes durationMs={1200} opacity={[0, 1]} style={styles.screen}>
        <ChildScreen
          scene="night"
          header={
            <>
              <HeaderSpacer />
              <LockButton destination="play" color={colors.night.text} backgroundColor={colors.night.control} />
            </>
          }
        >
          <Artboard size={ART_SIZE} scale={scale}>
            <SceneryLayer name="full-moon" x={195} y={176} width={410} />
            <SceneryLayer name="night-branch" x={195} y={338} width={470} rotate={-5} />
            <BeetleLayer speciesId={FEATURED.rhinoceros} variant="large" x={190} y={236} width={250} />
            <SceneryLayer name="closed-eye" x={130} y={255} width={21} />
            <Layer x={202} y={266} width={330} height={190}>
              <Keyframes durationMs={4000} isLooping translateY={[0, -2, 0]}>
                <Scenery name="leaf-bed" width={330 * scale} />
              </Keyframes>
            </Layer>
            <View aria-hidden style={StyleSheet.absoluteFill}>
              {SNORES.map(({ size, ...center }) => (
                <Layer key={size} {...center} width={size} height={size * 1.5}>
                  <Text variant="title" size={size * scale} color={colors.night.snore}>
                    z
                  </Text>
                </Layer>
              ))}
            </View>
          </Artboard>
          <View style={styles.message}>
            <Text
              variant="display"
              isHeading
              isCentered
              color={colors.night.title}
              fit={{ width: textWidth, lineCount: 1 }}
            >
              {t('rest.title')}
            </Text>
            <Text variant="fact" isCentered color={colors.night.text} fit={{ width: textWidth, lineCount: 2 }}>
              {t('rest.subtitle')}
            </Text>
            <RestProgress width={textWidth} />
          </View>
        </ChildScreen>
      </Keyframes>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night.surface },
  message: { alignItems: 'center', gap: spacing.xs },
});
