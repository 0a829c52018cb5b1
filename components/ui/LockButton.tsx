import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../hooks/useAppStore';
import { useNavigator, type GateDestination } from '../hooks/useNavigator';
import { radii, targets } from '../theme';
import { Icon } from './Icon';
import { SpringTarget } from './SpringTarget';

interface LockButtonProps {
  destination: GateDestination;
  color: string;
  backgroundColor: string;
}

/** Opens the gate. It is drawn smaller than its target, so that it does not invite a child. */
export function LockButton({ destination, color, backgroundColor }: LockButtonProps): ReactNode {
  const { t } = useLocale();
  const navigator = useNavigator();
  return (
    <SpringTarget
      label={t('common.forGrownUps')}
      onPress={() => navigator.openGate(destination)}
      style={styles.target}
      contentStyle={[styles.disc, { backgroundColor }]}
    >
      <Icon name="padlock" size={24} color={color} />
    </SpringTarget>
  );
}

const styles = StyleSheet.create({
  target: { width: targets.child, height: targets.child, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 46, height: 46, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
