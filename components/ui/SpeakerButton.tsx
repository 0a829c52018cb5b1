import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ClipKey } from '../../store/audio/types';
import { useAppStore, useLocale, useSetting } from '../hooks/useAppStore';
import { RoundButton, type RoundButtonProps } from './RoundButton';

interface SpeakerButtonProps extends Pick<RoundButtonProps, 'size' | 'tone' | 'children'> {
  clipKey: ClipKey;
  label?: string;
}

export function SpeakerButton({ clipKey, label, tone = 'speech', ...props }: SpeakerButtonProps): ReactNode {
  const { audio } = useAppStore();
  const { t } = useLocale();
  const isMuted = useSetting('isMuted');
  const isPlaying = useStore(audio.state, (state) => state.playingClipKey === clipKey);
  return (
    <RoundButton
      {...props}
      label={label ?? t('common.listen')}
      icon="speaker"
      tone={isMuted ? 'disabled' : tone}
      hasHalo={isPlaying}
      onPress={() => audio.speak([clipKey])}
    />
  );
}
