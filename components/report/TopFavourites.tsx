import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Species } from '../../store/catalog/catalog';
import { BeetleImage } from '../beetle/BeetleImage';
import { useBeetleProgress, useLocale } from '../hooks/useAppStore';
import { Group } from '../parent/Group';
import { colors, controlTones, radii, spacing } from '../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MAX_COUNT = 5;

export function TopFavourites({ favourites }: { favourites: readonly Species[] }): ReactNode {
  const { t } = useLocale();
  return (
    <Group title={t('report.favourites')}>
      {favourites.slice(0, MAX_COUNT).map(({ id }, index) => (
        <FavouriteRow key={id} speciesId={id} rank={index + 1} />
      ))}
    </Group>
  );
}

function FavouriteRow({ speciesId, rank }: { speciesId: string; rank: number }): ReactNode {
  const { getSpeciesText } = useLocale();
  const isFavourite = useBeetleProgress(speciesId, (progress) => progress.isFavourite);
  const name = getSpeciesText(speciesId, 'name');
  return (
    <View accessible role="img" aria-label={`${rank}. ${name}`} style={styles.row}>
      <Text variant="bodyBold" color={colors.text.link}>
        {String(rank)}
      </Text>
      <View style={styles.picture}>
        <BeetleImage speciesId={speciesId} size={40} />
      </View>
      <Text variant="bodyBold" size={16} style={styles.name}>
        {name}
      </Text>
      {isFavourite && <Icon name="heart" size={20} color={controlTones.accent.background} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  picture: { padding: 3, borderRadius: radii.round, backgroundColor: controlTones.option.background },
  name: { flex: 1 },
});
