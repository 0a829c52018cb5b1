import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../hooks/useViewport';
import { Scene, type SceneName } from '../scenery/Scene';
import { BOTTOM_CLEARANCE } from '../theme';
import { Header } from './Header';

interface ChildScreenProps extends PropsWithChildren {
  scene: SceneName;
  header?: ReactNode;
}

/** A screen that does not scroll. Its children fill the viewport's `contentWidth` by `contentHeight`. */
export function ChildScreen({ scene, header, children }: ChildScreenProps): ReactNode {
  const { insets, isLandscape } = useViewport();
  return (
    <View style={styles.screen}>
      <Scene name={scene} />
      <Header>{header}</Header>
      <View
        style={[
          styles.content,
          {
            flexDirection: isLandscape ? 'row' : 'column',
            marginHorizontal: insets.side,
            marginBottom: insets.bottom + BOTTOM_CLEARANCE,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
});
