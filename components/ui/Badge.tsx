import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, controlTones, radii } from '../theme';
import { Icon } from './Icon';

const BADGE_KINDS = {
  locked: { icon: 'padlock', backgroundColor: colors.badge.locked },
  favourite: { icon: 'heart', backgroundColor: controlTones.accent.background },
  selected: { icon: 'check', backgroundColor: controlTones.primary.background },
  level: { icon: undefined, backgroundColor: controlTones.primary.background },
  asleep: { icon: undefined, backgroundColor: colors.night.control },
} as const;

interface BadgeProps extends PropsWithChildren {
  kind: keyof typeof BADGE_KINDS;
  size: number;
  edge?: 'top' | 'bottom';
  inset?: number;
}

/** A disc on the end corner of its parent. */
export function Badge({ kind, size, edge = 'top', inset = 0, children }: BadgeProps): ReactNode {
  const { icon, backgroundColor } = BADGE_KINDS[kind];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor, end: inset, [edge]: inset }]}>
      {icon && <Icon name={icon} size={size * 0.58} color={colors.text.onDark} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface.paper,
  },
});
