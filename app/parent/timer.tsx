import { LockKeyOpenIcon } from 'phosphor-react-native/src/icons/LockKeyOpen';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import type { ReactNode } from 'react';
import { useAppStore, useLocale, useSetting } from '../../components/hooks/useAppStore';
import { Group, Section } from '../../components/parent/Group';
import { OptionGrid } from '../../components/parent/OptionGrid';
import { ParentScreen } from '../../components/parent/ParentScreen';
import { Row } from '../../components/parent/Row';
import { TimerDial } from '../../components/parent/TimerDial';
import { TIMER_LIMITS_MINUTES } from '../../store/settings/createSettings';

export default function TimerScreen(): ReactNode {
  const { timer } = useAppStore();
  const { t } = useLocale();
  const minutes = useSetting('timerMinutes');
  return (
    <ParentScreen title={t('timer.title')}>
      <TimerDial minutes={minutes} />
      <Section title={t('timer.sessionLimit')}>
        <OptionGrid
          options={[null, ...TIMER_LIMITS_MINUTES]}
          selected={minutes}
          getLabel={(value) => (value === null ? t('timer.off') : t('units.minutes', { value }))}
          onSelect={timer.setLimit}
        />
      </Section>
      <Group title={t('timer.whenTimeIsUp')} note={t('timer.note')}>
        <Row
          icon={MoonStarsIcon}
          title={minutes === null ? t('timer.restTitleOff') : t('timer.restTitle', { value: minutes })}
          body={t('timer.restBody')}
        />
        <Row icon={LockKeyOpenIcon} title={t('timer.endEarlyTitle')} body={t('timer.endEarlyBody')} />
      </Group>
    </ParentScreen>
  );
}
