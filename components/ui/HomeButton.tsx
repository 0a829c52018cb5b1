import type { ReactNode } from 'react';
import { useLocale } from '../hooks/useAppStore';
import { useNavigator } from '../hooks/useNavigator';
import { RoundButton } from './RoundButton';

export function HomeButton({ size }: { size?: number }): ReactNode {
  const { t } = useLocale();
  const navigator = useNavigator();
  return <RoundButton label={t('common.home')} icon="home" size={size} onPress={navigator.goHome} />;
}
