import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, controlTones, radii } from '../theme';
import { ButtonRow } from './Row';

interface SwitchRowProps {
  icon: Icon;
  title: string;
  body: string;
  isOn: boolean;
  onToggle(): void;
}

/** The switch is drawn, because the native one follows the device's direction and not the app's. */
export function SwitchRow({ isOn, onToggle, ...props }: SwitchRowProps): ReactNode {
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ButtonRow {...props} role="switch" aria-checked={isOn} accessory={track} onPress={onToggle} />;
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.surface.switchOff,
  },
  trackOn: { justifyContent: 'flex-end', backgroundColor: controlTones.primary.background },
  thumb: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.surface.group },
});
