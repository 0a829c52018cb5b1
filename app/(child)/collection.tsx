import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLockedHint } from '../../components/beetle/useLockedHint';
import { CollectionTotals } from '../../components/collection/CollectionTotals';
import { CollectionTray } from '../../components/collection/CollectionTray';
import { CollectionTree, TREE_SIZE } from '../../components/collection/CollectionTree';
import { useAppStore, useLocale } from '../../components/hooks/useAppStore';
import { useOpeningSpeech } from '../../components/hooks/useScreenFocus';
import { useViewport } from '../../components/hooks/useViewport';
import { Canopy } from '../../components/scenery/Canopy';
import { fitScale } from '../../components/scenery/Artboard';
import { colors, HEADER_HEIGHT } from '../../components/theme';
import { Header, HeaderSpacer, HeaderTitle } from '../../components/ui/Header';
import { HomeButton } from '../../components/ui/HomeButton';
import { calculateTotals } from '../../store/progress/progressRules';

export default function CollectionScreen(): ReactNode {
  const { progress } = useAppStore();
  const { t } = useLocale();
  const { width, contentHeight, insets, isLandscape } = useViewport();
  const { lockedHint, showLockedHint } = useLockedHint();
  const hasSeenSpecies = useStore(progress.table, (rows) => calculateTotals(rows).seenCount > 0);
  useOpeningSpeech(hasSeenSpecies ? 'phrases/collection' : 'phrases/emptyCollection');

  const headerHeight = insets.top + HEADER_HEIGHT;
  const treeScale = isLandscape ? fitScale(TREE_SIZE, width * 0.5, contentHeight) : width / TREE_SIZE.width;
  const tree = <CollectionTree scale={treeScale} />;
  const trayWidth = isLandscape ? width - TREE_SIZE.width * treeScale - 2 * insets.side : width;

  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <Canopy height={headerHeight} />
        <Header>
          <HomeButton />
          <HeaderTitle>{t('home.collection')}</HeaderTitle>
          <HeaderSpacer />
        </Header>
      </View>
      <View style={[styles.body, { paddingHorizontal: insets.side }]}>
        {isLandscape && <View style={styles.treeColumn}>{tree}</View>}
        <CollectionTray
          width={trayWidth}
          treeHeight={isLandscape ? 0 : TREE_SIZE.height * treeScale}
          header={
            <>
              {!isLandscape && tree}
              <CollectionTotals width={trayWidth} />
            </>
          }
          onLockedPress={showLockedHint}
        />
      </View>
      {lockedHint}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface.canopy },
  header: { zIndex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  treeColumn: { backgroundColor: colors.surface.grass },
});
