import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { GateChallenge } from '../components/gate/GateChallenge';
import { useAppStore, useLocale } from '../components/hooks/useAppStore';
import { useNavigator } from '../components/hooks/useNavigator';
import { useOpeningSpeech } from '../components/hooks/useScreenFocus';
import { ParentScreen } from '../components/parent/ParentScreen';

export default function GateScreen(): ReactNode {
  const { gate } = useAppStore();
  const { t } = useLocale();
  const navigator = useNavigator();
  const { destination } = useLocalSearchParams();
  const [question] = useState(gate.createQuestion);
  const isAuthorized = useStore(gate.state, (state) => state.isAuthorized);
  useOpeningSpeech('phrases/gate');

  function submitAnswer(answer: number): void {
    const isPassed = gate.submitAnswer(question, answer);
    if (isPassed && destination !== 'play') gate.authorize();
    else navigator.goBack();
  }

  return (
    <ParentScreen backLabel={t('common.cancel')}>
      <GateChallenge question={question} onSubmit={submitAnswer} />
      {isAuthorized && <Redirect href={destination === 'purchase' ? '/parent/purchase' : '/parent'} withAnchor />}
    </ParentScreen>
  );
}
