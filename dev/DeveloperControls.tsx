import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppStore } from '../components/hooks/useAppStore';
import { listAvailableSpecies } from '../store/catalog/catalog';
import type { FakeBilling } from './billing.fake';
import type { AdjustableClock } from './clock';
import { createSampleDailyStats, createSampleProgress } from './sampleActivity';

const OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed', 'offline'] as const;
const DELAYS_SECONDS = [0, 1, 5, 20];
const TIME_STEPS_MINUTES = [1, 9, 45];
const SAMPLE_SPECIES_COUNT = 24;

export interface StandIns {
  billing: FakeBilling;
  clock: AdjustableClock;
}

export function DeveloperControls({ billing, clock }: StandIns): ReactNode {
  const { activity, entitlement, progress } = useAppStore();
  const { outcome, delayMs, isOwned } = useStore(billing.options);

  function loadSampleActivity(): void {
    const speciesList = listAvailableSpecies(entitlement.table.getState().isUnlocked).slice(0, SAMPLE_SPECIES_COUNT);
    void activity.dailyStats.save(createSampleDailyStats(clock.getWallTime()));
    void progress.table.save(createSampleProgress(speciesList, clock.getWallTime()));
  }

  return (
    <>
      <ControlRow title="Outcome">
        {OUTCOMES.map((value) => (
          <Chip
            key={value}
            label={value}
            isSelected={value === outcome}
            onPress={() => billing.options.setState({ outcome: value })}
          />
        ))}
      </ControlRow>
      <ControlRow title="Delay">
        {DELAYS_SECONDS.map((seconds) => (
          <Chip
            key={seconds}
            label={`${seconds} s`}
            isSelected={seconds * 1000 === delayMs}
            onPress={() => billing.options.setState({ delayMs: seconds * 1000 })}
          />
        ))}
      </ControlRow>
      <ControlRow title="Store">
        <Chip label="Approve" onPress={() => billing.emitEvent('purchased')} />
        <Chip label="Refund" onPress={() => billing.emitEvent('revoked')} />
        <Chip
          label="Earlier purchase"
          isSelected={isOwned}
          onPress={() => billing.options.setState({ isOwned: !isOwned, isSignedOut: true })}
        />
      </ControlRow>
      <ControlRow title="Clock">
        {TIME_STEPS_MINUTES.map((minutes) => (
          <Chip key={minutes} label={`+${minutes} min`} onPress={() => clock.advanceTime(minutes * 60_000)} />
        ))}
      </ControlRow>
      <ControlRow title="Data">
        <Chip label="Load sample activity" onPress={loadSampleActivity} />
      </ControlRow>
    </>
  );
}

function ControlRow({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.row}>
      <Text style={[styles.text, styles.title]}>{title}</Text>
      {children}
    </View>
  );
}

export function Chip({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.chip, (isSelected || pressed) && styles.selectedChip]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { width: 60 },
  text: { color: '#FFFFFF', fontSize: 12 },
  chip: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: 6, backgroundColor: '#3A3A42' },
  selectedChip: { backgroundColor: '#2F6FD0' },
});
