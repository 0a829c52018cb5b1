import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { ParentIcon } from './ParentIcon';

export function IconDisc({ icon, size }: { icon: Icon; size: number }): ReactNode {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <ParentIcon icon={icon} size={size * 0.54} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface.leaf,
  },
});
