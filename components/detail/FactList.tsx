import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SceneryKey } from '../../assets/images/scenery';
import type { Species } from '../../store/catalog/catalog';
import { formatLifespan } from '../../store/catalog/formatLifespan';
import { useLocale } from '../hooks/useAppStore';
import { Scenery } from '../scenery/Scenery';
import { colors, radii, spacing } from '../theme';
import { Text } from '../ui/Text';

export function FactList({ species, width }: { species: Species; width: number }): ReactNode {
  const { t, getSpeciesText } = useLocale();
  const { id, hazardType, husbandryLevel, foodType } = species;
  // The tips of a watch-only species describe its life in the wild.
  const isWild = husbandryLevel === 'observe';
  return (
    <View style={{ width }}>
      <FactRow
        pictogram="fun-fact"
        title={t('detail.funFact')}
        text={getSpeciesText(id, 'funFact')}
        highlightColor={colors.notice.warning.background}
      />
      {hazardType && (
        <FactRow
          pictogram="hazard"
          title={t('hazard.title')}
          text={t(`hazard.${hazardType}`)}
          highlightColor={colors.notice.error.background}
        />
      )}
      <FactRow pictogram="lifespan" title={t('detail.lifespan')} text={formatLifespan(species.lifespanMonths, t)} />
      <FactRow pictogram="distribution" title={t('detail.distribution')} text={getSpeciesText(id, 'distribution')} />
      <FactRow
        pictogram={isWild ? 'habitat' : 'case'}
        title={t(isWild ? 'detail.habitat' : 'detail.case')}
        text={getSpeciesText(id, 'caseTip')}
      />
      <FactRow
        pictogram={`food-${foodType}`}
        title={t(isWild ? 'detail.wildFood' : 'detail.food')}
        text={getSpeciesText(id, 'foodTip')}
      />
      <FactRow
        pictogram={isWild ? 'season' : 'temperature'}
        title={t(isWild ? 'detail.season' : 'detail.temperature')}
        text={getSpeciesText(id, 'tempTip')}
      />
      <FactRow
        pictogram="care"
        title={t('detail.careNotes')}
        text={getSpeciesText(id, 'careNotes')}
        note={t(`husbandry.${husbandryLevel}`)}
      />
    </View>
  );
}

interface FactRowProps {
  pictogram: SceneryKey;
  title: string;
  text: string;
  note?: string;
  highlightColor?: string;
}

function FactRow({ pictogram, title, text, note, highlightColor }: FactRowProps): ReactNode {
  return (
    <View
      accessible
      style={[styles.row, highlightColor ? [styles.highlight, { backgroundColor: highlightColor }] : styles.plain]}
    >
      <Scenery name={pictogram} width={52} />
      <View style={styles.text}>
        <Text variant="captionBold" color={colors.text.secondary}>
          {title}
        </Text>
        <Text variant="fact">{text}</Text>
        {note && (
          <Text variant="captionBold" color={colors.text.link}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  plain: { borderBottomWidth: 1.5, borderColor: colors.border },
  highlight: { marginBottom: spacing.sm, borderRadius: radii.parentDialog },
  text: { flex: 1, gap: 2 },
});
