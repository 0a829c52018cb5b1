import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TileArt } from '../home/TileArt';
import { useLocale } from '../hooks/useAppStore';
import { useNavigator } from '../hooks/useNavigator';
import { colors, radii, spacing } from '../theme';
import { IdleCue } from '../ui/IdleCue';
import { SpringTarget } from '../ui/SpringTarget';
import { Text } from '../ui/Text';

/** Leads a child who has seen no beetle yet to the Encyclopedia. */
export function EmptyTree({ width }: { width: number }): ReactNode {
  const { t } = useLocale();
  const navigator = useNavigator();
  return (
    <View style={styles.area}>
      <SpringTarget
        label={t('collection.findBeetle')}
        onPress={() => navigator.replace('/encyclopedia')}
        contentStyle={styles.card}
      >
        <TileArt activity="encyclopedia" width={width * 0.46} />
        <Text variant="fact" size={22} isCentered fit={{ width: width * 0.62, lineCount: 3 }}>
          {t('collection.emptyTree')}
        </Text>
        <IdleCue />
      </SpringTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.flashcard,
    backgroundColor: colors.surface.paper,
    borderBottomWidth: 7,
    borderColor: colors.surface.paperShadow,
  },
});
