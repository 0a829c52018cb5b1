import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FEATURED } from '../beetle/featuredSpecies';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Artboard, BeetleLayer, Layer, SceneryLayer } from '../scenery/Artboard';
import { Scenery } from '../scenery/Scenery';
import { BOTTOM_CLEARANCE, controlTones, spacing, targets } from '../theme';
import { Icon } from '../ui/Icon';
import { IdleCue } from '../ui/IdleCue';
import { RoundButton } from '../ui/RoundButton';
import { Text } from '../ui/Text';

const ART_SIZE = { width: 230, height: 230 };

export function NoFavourites({ onShowAll }: { onShowAll(): void }): ReactNode {
  const { audio } = useAppStore();
  const { t } = useLocale();
  const { width, contentWidth, contentHeight, insets, isLandscape } = useViewport();
  const scale = Math.min(1.2, (contentHeight * (isLandscape ? 0.8 : 0.38)) / ART_SIZE.height);

  useEffect(() => audio.speak(['phrases/noFavourites']), [audio]);

  return (
    <View
      style={[
        styles.area,
        { flexDirection: isLandscape ? 'row' : 'column', paddingBottom: insets.bottom + BOTTOM_CLEARANCE },
      ]}
    >
      {!isLandscape && <Scenery name="undergrowth" width={width} style={styles.undergrowth} />}
      <Artboard size={ART_SIZE} scale={scale}>
        <SceneryLayer name="wood-slice-1" x={115} y={115} width={216} />
        <Layer x={115} y={112} width={130}>
          <Icon name="heartOutline" size={130 * scale} color={controlTones.accent.background} />
        </Layer>
        <BeetleLayer speciesId={FEATURED.ladybird} x={190} y={182} width={92} rotate={-40} />
      </Artboard>
      <View style={styles.message}>
        <Text
          variant="title"
          isCentered
          fit={{ width: (isLandscape ? contentWidth / 2 : contentWidth) - spacing.xxl, lineCount: 2 }}
        >
          {t('encyclopedia.noFavourites')}
        </Text>
        <RoundButton
          label={t('encyclopedia.showAll')}
          icon="back"
          tone="primary"
          size={targets.primary}
          onPress={onShowAll}
        >
          <IdleCue />
        </RoundButton>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, overflow: 'hidden' },
  undergrowth: { position: 'absolute', bottom: -spacing.lg },
  message: { alignItems: 'center', gap: spacing.lg },
});
