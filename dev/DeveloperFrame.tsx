import { useState, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Chip, DeveloperControls, type StandIns } from './DeveloperControls';

/** Puts the developer controls in a bar under the app, which shrinks to make room. */
export function createDeveloperFrame(standIns: StandIns): ComponentType<PropsWithChildren> {
  return function DeveloperFrame({ children }: PropsWithChildren): ReactNode {
    const [display, setDisplay] = useState<'collapsed' | 'expanded' | 'hidden'>('collapsed');
    const isExpanded = display === 'expanded';
    return (
      <View style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        {display !== 'hidden' && (
          <ScrollView testID="developer-bar" style={styles.bar} contentContainerStyle={styles.content}>
            <Chip
              label="Developer controls"
              isSelected={isExpanded}
              onPress={() => setDisplay(isExpanded ? 'collapsed' : 'expanded')}
            />
            <Chip label="Hide until reload" onPress={() => setDisplay('hidden')} />
            {isExpanded && <DeveloperControls {...standIns} />}
          </ScrollView>
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexGrow: 0, maxHeight: '40%', backgroundColor: '#1B1B1F' },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    padding: 4,
    paddingBottom: 4 + (initialWindowMetrics?.insets.bottom ?? 0),
  },
});
