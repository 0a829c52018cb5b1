import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FEATURED } from '../beetle/featuredSpecies';
import { useLocale } from '../hooks/useAppStore';
import { Artboard, BeetleLayer, SceneryLayer } from '../scenery/Artboard';
import { colors, spacing } from '../theme';
import { Text } from '../ui/Text';

export function EmptyReport(): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.area}>
      <Artboard size={{ width: 220, height: 220 }} scale={1}>
        <SceneryLayer name="leaf-pale" x={110} y={110} width={190} rotate={24} />
        <BeetleLayer speciesId={FEATURED.ladybird} x={110} y={112} width={104} rotate={-14} />
      </Artboard>
      <Text variant="parentTitle" size={26} isCentered>
        {t('report.emptyTitle')}
      </Text>
      <Text variant="body" isCentered color={colors.text.secondary}>
        {t('report.emptyBody')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
