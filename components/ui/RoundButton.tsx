import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, controlTones, radii, targets, type ControlTone } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { SpringTarget } from './SpringTarget';
import type { TapTargetProps } from './TapTarget';

const ICON_FRACTION = 0.54;
const HALO_WIDTH = 7;

export interface RoundButtonProps extends Pick<
  TapTargetProps,
  'label' | 'onPress' | 'role' | 'aria-checked' | 'testID'
> {
  tone?: ControlTone;
  size?: number;
  /** Makes the button a pill. */
  width?: number;
  icon?: IconName;
  iconColor?: string;
  hasHalo?: boolean;
  children?: ReactNode;
}

export function RoundButton({
  tone = 'navigate',
  size = targets.child,
  width = size,
  icon,
  iconColor,
  hasHalo,
  children,
  ...props
}: RoundButtonProps): ReactNode {
  const { background, shadow, content } = controlTones[tone];
  const shadowOffset = size >= targets.primary ? 7 : 5;
  return (
    <SpringTarget
      {...props}
      dropDistance={shadowOffset}
      style={{ width, height: size + shadowOffset }}
      contentStyle={[styles.face, { height: size, backgroundColor: background }]}
      underlay={
        <>
          {hasHalo && <View style={styles.halo} />}
          <View style={[styles.shadow, { top: shadowOffset, backgroundColor: shadow }]} />
        </>
      }
    >
      {icon && <Icon name={icon} size={size * ICON_FRACTION} color={iconColor ?? content} />}
      {children}
    </SpringTarget>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  shadow: { position: 'absolute', start: 0, end: 0, bottom: 0, borderRadius: radii.round },
  halo: {
    position: 'absolute',
    top: -HALO_WIDTH,
    bottom: -HALO_WIDTH,
    start: -HALO_WIDTH,
    end: -HALO_WIDTH,
    borderRadius: radii.round,
    backgroundColor: colors.halo,
  },
});
