import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QUESTION_COUNT } from '../../store/quiz/quizRules';
import { useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Scenery } from '../scenery/Scenery';
import { colors, radii, spacing } from '../theme';

/** One acorn per answered question, right or wrong. */
export const QuizProgress = memo(function QuizProgress({ questionIndex }: { questionIndex: number }): ReactNode {
  const { t } = useLocale();
  const stepWidth = Math.min(32, (useViewport().contentWidth - 160) / (QUESTION_COUNT - 1));
  return (
    <View
      accessible
      role="img"
      aria-label={t('quiz.progress', { number: questionIndex + 1, total: QUESTION_COUNT })}
      style={styles.track}
    >
      {Array.from({ length: QUESTION_COUNT }, (_, index) => (
        <View key={index} style={index === questionIndex ? styles.current : [styles.step, { width: stepWidth }]}>
          {index < questionIndex && <Scenery name="acorn-light" width={stepWidth + 2} />}
          {index === questionIndex && <Scenery name="acorn" width={30} />}
          {index > questionIndex && <View style={styles.dot} />}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  track: {
    height: 46,
    marginBottom: spacing.xs,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface.canopyInset,
  },
  step: { alignItems: 'center' },
  current: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface.paper,
  },
  dot: { width: 9, height: 9, borderRadius: radii.round, opacity: 0.6, backgroundColor: colors.surface.meadow },
});
