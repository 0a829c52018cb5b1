import type { ReactNode } from 'react';
import { controlTones } from '../theme';
import { RoundButton } from '../ui/RoundButton';

interface HeartButtonProps {
  label: string;
  isChecked: boolean;
  onPress(): void;
}

export function HeartButton({ label, isChecked, onPress }: HeartButtonProps): ReactNode {
  const appearance = isChecked
    ? ({ icon: 'heart', tone: 'accent' } as const)
    : ({ icon: 'heartOutline', iconColor: controlTones.accent.background } as const);
  return <RoundButton label={label} role="switch" aria-checked={isChecked} onPress={onPress} {...appearance} />;
}
