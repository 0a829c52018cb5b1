import type { ReactNode } from 'react';
import { calculateAccuracy, sumDays, type ReportDay } from '../../store/activity/reportRules';
import { useLocale } from '../hooks/useAppStore';
import { Group } from '../parent/Group';
import { colors } from '../theme';
import { BarChart } from './BarChart';

export function DailyCharts({ days }: { days: readonly ReportDay[] }): ReactNode {
  const { t, intlTag } = useLocale();
  const formatCount = new Intl.NumberFormat(intlTag, { maximumFractionDigits: 0 }).format;
  const formatPercent = new Intl.NumberFormat(intlTag, { style: 'percent' }).format;
  const dateFormat = new Intl.DateTimeFormat(intlTag, { weekday: 'short', month: 'short', day: 'numeric' });
  const weekdayFormat = new Intl.DateTimeFormat(intlTag, { weekday: 'narrow' });
  const dayLabels = days.map(({ dayStart }) => ({
    date: dateFormat.format(dayStart),
    weekday: weekdayFormat.format(dayStart),
  }));
  const accuracy = calculateAccuracy(days);

  return (
    <Group title={t('report.lastDays')}>
      <BarChart
        title={t('report.minutes')}
        summary={t('report.total', { value: formatCount(sumDays(days, (day) => day.seconds) / 60) })}
        color={colors.chart.minutes}
        dayLabels={dayLabels}
        values={days.map((day) => Math.round(day.seconds / 60))}
        scaleStep={10}
        formatValue={formatCount}
      />
      <BarChart
        title={t('report.cards')}
        summary={t('report.total', { value: formatCount(sumDays(days, (day) => day.cardsViewed)) })}
        color={colors.chart.cards}
        dayLabels={dayLabels}
        values={days.map((day) => day.cardsViewed)}
        scaleStep={10}
        formatValue={formatCount}
      />
      <BarChart
        title={t('report.accuracy')}
        summary={
          accuracy === undefined ? t('report.noQuestions') : t('report.overall', { value: formatPercent(accuracy) })
        }
        color={colors.chart.accuracy}
        dayLabels={dayLabels}
        values={days.map((day) => calculateAccuracy([day]))}
        scaleStep={1}
        formatValue={formatPercent}
      />
    </Group>
  );
}
