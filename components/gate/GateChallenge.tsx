import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GateQuestion } from '../../store/gate/gateRules';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { useClockValue } from '../hooks/useClockValue';
import { useViewport } from '../hooks/useViewport';
import { IconDisc } from '../parent/IconDisc';
import { Notice } from '../parent/Notice';
import { colors, controlTones, radii, spacing, targets } from '../theme';
import { Direction } from '../ui/Direction';
import { Text } from '../ui/Text';
import { Keypad } from './Keypad';

const MAX_DIGIT_COUNT = 2;
/** The height of the text and the equation, which the keypad shares with them in portrait. */
const PROMPT_HEIGHT = 190;

interface GateChallengeProps {
  question: GateQuestion;
  onSubmit(answer: number): void;
}

export function GateChallenge({ question, onSubmit }: GateChallengeProps): ReactNode {
  const { gate } = useAppStore();
  const { t } = useLocale();
  const { contentHeight, isLandscape } = useViewport();
  const [digits, setDigits] = useState('');
  const lockoutSeconds = useClockValue(gate.getLockoutSeconds);
  const keypadHeight = isLandscape ? contentHeight : contentHeight - PROMPT_HEIGHT;
  const keyHeight = Math.max(targets.parent, Math.min(74, keypadHeight / 4 - spacing.sm));

  return (
    <View style={[styles.layout, isLandscape && styles.wideLayout]}>
      <View style={[styles.prompt, isLandscape && styles.half]}>
        {contentHeight > 600 && <IconDisc icon={LockKeyIcon} size={60} />}
        <Text variant="parentTitle" size={30} isHeading isCentered>
          {t('gate.title')}
        </Text>
        {lockoutSeconds > 0 ? (
          <View style={styles.notice}>
            <Notice
              tone="warning"
              icon={HourglassMediumIcon}
              title={t('gate.lockoutTitle')}
              body={t('gate.lockoutBody', { value: lockoutSeconds })}
            />
          </View>
        ) : (
          <>
            <Text variant="body" isCentered color={colors.text.secondary}>
              {t('gate.instruction')}
            </Text>
            <Equation question={question} digits={digits} />
          </>
        )}
      </View>
      <View style={isLandscape ? styles.half : styles.keypad}>
        <Keypad
          keyHeight={keyHeight}
          isDisabled={lockoutSeconds > 0}
          canConfirm={digits !== ''}
          onDigit={(digit) => setDigits((current) => (current + digit).slice(0, MAX_DIGIT_COUNT))}
          onDelete={() => setDigits((current) => current.slice(0, -1))}
          onConfirm={() => onSubmit(Number(digits))}
        />
      </View>
    </View>
  );
}

function Equation({ question: { left, right }, digits }: { question: GateQuestion; digits: string }): ReactNode {
  const { t } = useLocale();
  const terms = [String(left), '×', String(right), '='];
  return (
    <Direction style={styles.equation}>
      {/* Separate terms, because a right-to-left paragraph would reorder them. */}
      <View accessible role="img" aria-label={terms.join(' ')} testID="gate-equation" style={styles.terms}>
        {terms.map((term, index) => (
          <Text key={index} variant="title" size={40}>
            {term}
          </Text>
        ))}
      </View>
      <View accessible role="img" aria-label={`${t('gate.answer')}: ${digits}`} style={styles.answer}>
        <Text variant="title" size={40}>
          {digits}
        </Text>
        <View style={styles.caret} />
      </View>
    </Direction>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', gap: spacing.md },
  wideLayout: { flexDirection: 'row' },
  half: { flex: 1 },
  prompt: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  notice: { alignSelf: 'stretch', marginTop: spacing.md },
  keypad: { width: '100%', maxWidth: 380 },
  equation: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: spacing.sm },
  terms: { flexDirection: 'row', gap: spacing.sm },
  answer: {
    width: 100,
    height: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 2,
    borderColor: controlTones.primary.background,
    borderRadius: radii.group,
    backgroundColor: colors.surface.group,
  },
  caret: { width: 2, height: 36, backgroundColor: controlTones.primary.background },
});
