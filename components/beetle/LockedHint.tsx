import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { useNavigator } from '../hooks/useNavigator';
import { useViewport } from '../hooks/useViewport';
import { Scenery } from '../scenery/Scenery';
import { colors, radii, spacing, targets } from '../theme';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { SpeakerButton } from '../ui/SpeakerButton';
import { SpringTarget } from '../ui/SpringTarget';
import { Text } from '../ui/Text';

const TEXT_BOX = { width: 250, lineCount: 2 };

/** Tells the child to ask a grown-up. It shows no price and no sales text. */
export function LockedHint({ onClose }: { onClose(): void }): ReactNode {
  const { audio } = useAppStore();
  const { t } = useLocale();
  const navigator = useNavigator();
  const { contentHeight, isLandscape } = useViewport();

  function dismissHint(): void {
    audio.stop();
    onClose();
  }

  return (
    <Dialog onClose={onClose} style={styles.dialog}>
      <View style={[styles.card, isLandscape && styles.wideCard]}>
        <Scenery name="ask-grown-up" width={Math.min(280, contentHeight * (isLandscape ? 0.85 : 0.48))} />
        <View style={styles.message}>
          <Text variant="speciesName" size={32} isHeading isCentered fit={TEXT_BOX}>
            {t('encyclopedia.askGrownUp')}
          </Text>
          <View style={styles.buttons}>
            <RoundButton
              label={t('common.close')}
              icon="back"
              tone="primary"
              size={targets.primary}
              onPress={dismissHint}
            />
            <SpeakerButton clipKey="phrases/locked" size={72} />
          </View>
        </View>
      </View>
      <SpringTarget
        label={t('common.forGrownUps')}
        onPress={() => navigator.openGate('purchase')}
        contentStyle={styles.gateButton}
      >
        <Icon name="padlock" size={22} color={colors.text.onDark} />
        <Text variant="bodyBold" color={colors.text.onDark} fit={{ width: 210, lineCount: 2 }}>
          {t('common.forGrownUps')}
        </Text>
      </SpringTarget>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: spacing.lg, paddingBottom: spacing.lg },
  card: {
    alignItems: 'center',
    minWidth: 288,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.childDialog,
    backgroundColor: colors.surface.paper,
    borderBottomWidth: 7,
    borderColor: colors.surface.paperShadow,
  },
  wideCard: { flexDirection: 'row', paddingVertical: spacing.md },
  message: { alignItems: 'center', gap: spacing.md },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  gateButton: {
    height: targets.child,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.surface.meadow,
    backgroundColor: colors.surface.canopy,
  },
});
