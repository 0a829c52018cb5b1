import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CATEGORIES } from '../../store/catalog/catalog';
import type { SpeciesFilter } from '../../store/catalog/filterSpecies';
import { useLocale } from '../hooks/useAppStore';
import { Scenery } from '../scenery/Scenery';
import { spacing } from '../theme';
import { Badge } from '../ui/Badge';
import { Direction } from '../ui/Direction';
import { RoundButton } from '../ui/RoundButton';

export const FILTER_HEIGHT = 78;

const OPTIONS = ['all', ...CATEGORIES] as const;

interface CategoryFilterProps {
  selected: SpeciesFilter['category'] | undefined;
  onSelect(category: SpeciesFilter['category']): void;
}

/** Native horizontal scrolling follows the device's direction, so this row is always left-to-right and mirrors itself. */
export function CategoryFilter({ selected, onSelect }: CategoryFilterProps): ReactNode {
  const { t, isRtl } = useLocale();
  const scrollView = useRef<ScrollView>(null);
  return (
    <Direction role="radiogroup" style={styles.row}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.content, { flexDirection: isRtl ? 'row-reverse' : 'row' }]}
        onContentSizeChange={() => isRtl && scrollView.current?.scrollToEnd({ animated: false })}
      >
        {OPTIONS.map((category) => (
          <RoundButton
            key={category}
            label={t(`category.${category}`)}
            role="radio"
            aria-checked={category === selected}
            tone={category === selected ? 'speech' : 'navigate'}
            onPress={() => onSelect(category)}
          >
            <Scenery name={`category-${category}`} width={48} />
            {category === selected && <Badge kind="selected" size={24} inset={-4} />}
          </RoundButton>
        ))}
      </ScrollView>
    </Direction>
  );
}

const styles = StyleSheet.create({
  row: { height: FILTER_HEIGHT },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
