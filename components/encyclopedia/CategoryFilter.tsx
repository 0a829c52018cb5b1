import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CATEGORIES } from '../../store/catalog/catalog';
import type { SpeciesFilter } from '../../store/catalog/filterSpecies';
import { useLocale } from '../hooks/useAppStore';
import { Scenery } from '../scenery/Scenery';
import { spacing, targets } from '../theme';
import { Badge } from '../ui/Badge';
import { Deferred } from '../ui/Deferred';
import { Direction } from '../ui/Direction';
import { RoundButton } from '../ui/RoundButton';

export const FILTER_HEIGHT = 78;

const OPTIONS = ['all', ...CATEGORIES] as const;

interface CategoryFilterProps {
  width: number;
  selected: SpeciesFilter['category'] | undefined;
  onSelect(category: SpeciesFilter['category']): void;
}

/** Native horizontal scrolling follows the device's direction, so this row is always left-to-right and mirrors itself. */
export function CategoryFilter({ width, selected, onSelect }: CategoryFilterProps): ReactNode {
  const { t, isRtl } = useLocale();
  const scrollView = useRef<ScrollView>(null);
  const gap = calculateGap(width);
  return (
    <Direction role="radiogroup" style={{ width, height: FILTER_HEIGHT }}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.content, { gap, flexDirection: isRtl ? 'row-reverse' : 'row' }]}
        onContentSizeChange={() => isRtl && scrollView.current?.scrollToEnd({ animated: false })}
      >
        <Deferred>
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
        </Deferred>
      </ScrollView>
    </Direction>
  );
}

/** Where the row is too long for `width`, the gap cuts a button in half, which shows that the row scrolls. */
function calculateGap(width: number): number {
  const wholeButtonsWidth = width - spacing.lg - targets.child / 2;
  const wholeButtonCount = Math.floor(wholeButtonsWidth / (targets.child + spacing.xs));
  return wholeButtonCount >= OPTIONS.length ? spacing.md : wholeButtonsWidth / wholeButtonCount - targets.child;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',

    paddingHorizontal: spacing.lg,
  },
});
