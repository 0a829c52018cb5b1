import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { listAvailableSpecies } from '../../store/catalog/catalog';
import { calculateSizeLevel, MAX_SIZE_LEVEL, rankBySizeLevel } from '../../store/progress/progressRules';
import { BeetleImage } from '../beetle/BeetleImage';
import { useAppStore, useBeetleProgress, useIsUnlocked, useLocale } from '../hooks/useAppStore';
import { useNavigator } from '../hooks/useNavigator';
import { Artboard, Layer, SceneryLayer } from '../scenery/Artboard';
import { colors, targets } from '../theme';
import { Badge } from '../ui/Badge';
import { Deferred } from '../ui/Deferred';
import { IdleCue } from '../ui/IdleCue';
import { SpringTarget } from '../ui/SpringTarget';
import { Text } from '../ui/Text';
import { assignPerches, PERCH_COUNT } from './assignPerches';
import { EmptyTree } from './EmptyTree';

/** The part of the tree scene below its canopy. */
export const TREE_SIZE = { width: 390, height: 430 };

const MAX_TARGET_SIZE = 116;

export const CollectionTree = memo(function CollectionTree({ scale }: { scale: number }): ReactNode {
  const { progress } = useAppStore();
  const speciesList = listAvailableSpecies(useIsUnlocked());
  const residents = useStore(
    progress.table,
    useShallow((rows) => rankBySizeLevel(speciesList, rows).slice(0, PERCH_COUNT)),
  );
  const perches = assignPerches(residents);
  return (
    <View style={styles.frame}>
      <Artboard size={TREE_SIZE} scale={scale}>
        <SceneryLayer name="scene-collection-tree" x={195} y={184} width={391} />
        <SceneryLayer name="leaf-backlit" x={334} y={290} width={104} rotate={48} />
        <Deferred>
          {residents.map(({ id }, index) => (
            <Layer key={id} {...perches[index]} width={MAX_TARGET_SIZE}>
              <Resident speciesId={id} scale={scale} hasIdleCue={index === 0} />
            </Layer>
          ))}
        </Deferred>
        {residents.length === 0 && <EmptyTree width={TREE_SIZE.width * scale} />}
      </Artboard>
    </View>
  );
});

function Resident({
  speciesId,
  scale,
  hasIdleCue,
}: {
  speciesId: string;
  scale: number;
  hasIdleCue: boolean;
}): ReactNode {
  const { t, getSpeciesText } = useLocale();
  const navigator = useNavigator();
  const level = useBeetleProgress(speciesId, ({ feedCount }) => calculateSizeLevel(feedCount));
  const size = 60 + 16 * level;
  const targetSize = Math.max(targets.child, Math.min(size, MAX_TARGET_SIZE) * scale);
  return (
    <SpringTarget
      label={`${getSpeciesText(speciesId, 'name')}, ${t('detail.sizeLevelValue', { level, maxLevel: MAX_SIZE_LEVEL })}`}
      onPress={() => navigator.openSpecies(speciesId)}
      contentStyle={[styles.resident, { width: targetSize, height: targetSize }]}
    >
      <BeetleImage speciesId={speciesId} size={size * scale} />
      {level > 0 && (
        <Badge kind="level" size={28} inset={-2}>
          <Text variant="label" size={15} color={colors.text.onDark}>
            {String(level)}
          </Text>
        </Badge>
      )}
      {hasIdleCue && <IdleCue />}
    </SpringTarget>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  resident: { alignItems: 'center', justifyContent: 'center' },
});
