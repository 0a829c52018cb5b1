import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { colors, radii, spacing } from '../theme';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { Button } from './Button';
import { Group } from './Group';
import { Notice } from './Notice';
import { ButtonRow } from './Row';

/** The confirmation is drawn by the app, because a system alert follows the device's language. */
export function ResetProgress(): ReactNode {
  const { progress } = useAppStore();
  const { t } = useLocale();
  const [step, setStep] = useState<'idle' | 'confirming' | 'done'>('idle');

  function resetProgress(): void {
    progress.reset();
    setStep('done');
  }

  return (
    <>
      <Group title={t('settings.progress')} note={t('settings.resetNote')}>
        <ButtonRow
          icon={ArrowCounterClockwiseIcon}
          title={t('settings.reset')}
          color={colors.text.danger}
          accessory={null}
          onPress={() => setStep('confirming')}
        />
      </Group>
      {step === 'done' && <Notice tone="success" icon={CheckCircleIcon} title={t('settings.resetDone')} />}
      {step === 'confirming' && (
        <Dialog onClose={() => setStep('idle')}>
          <ScrollView style={styles.card} contentContainerStyle={styles.content}>
            <Text variant="parentTitle" size={24} isHeading isCentered>
              {t('settings.resetTitle')}
            </Text>
            <Text variant="body" isCentered color={colors.text.secondary} style={styles.body}>
              {t('settings.resetBody')}
            </Text>
            <Button label={t('settings.resetKeep')} onPress={() => setStep('idle')} />
            <Button label={t('settings.resetConfirm')} appearance="danger" onPress={resetProgress} />
          </ScrollView>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    width: '86%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radii.parentDialog,
    backgroundColor: colors.surface.group,
  },
  content: { padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.xs },
  body: { marginBottom: spacing.md },
});
