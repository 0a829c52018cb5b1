import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLocalDate } from '../../store/activity/dates';
import type { Species } from '../../store/catalog/catalog';
import { isFullOnDate } from '../../store/progress/progressRules';
import { useAppStore, useBeetleProgress, useLocale, useSetting } from '../hooks/useAppStore';
import { useClockValue } from '../hooks/useClockValue';
import { Scenery } from '../scenery/Scenery';
import { spacing, targets } from '../theme';
import { Badge } from '../ui/Badge';
import { Captioned } from '../ui/Captioned';
import { IdleCue } from '../ui/IdleCue';
import { RoundButton } from '../ui/RoundButton';
import { SpeakerButton } from '../ui/SpeakerButton';
import { Text } from '../ui/Text';
import { SizeLevelGauge } from './SizeLevelGauge';

const MAX_CONTROLS_WIDTH = 420;

interface ActionPanelProps {
  species: Species;
  width: number;
  onFeed(): void;
}

export function ActionPanel({ species, width, onFeed }: ActionPanelProps): ReactNode {
  const { audio } = useAppStore();
  const { t, getSpeciesText } = useLocale();
  const isMuted = useSetting('isMuted');
  const controlsWidth = Math.min(MAX_CONTROLS_WIDTH, width - spacing.lg);
  const columnWidth = controlsWidth / 3;
  return (
    <View style={[styles.panel, { width }]}>
      <View style={styles.name}>
        <Text variant="speciesName" isHeading isCentered fit={{ width: width - spacing.xxl, lineCount: 2 }}>
          {getSpeciesText(species.id, 'name')}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Captioned caption={t('detail.name')} width={columnWidth}>
          <SpeakerButton clipKey={`names/${species.id}`} label={t('detail.name')} size={targets.primary} />
        </Captioned>
        <FeedButton species={species} columnWidth={columnWidth} onPress={onFeed} />
        <Captioned caption={t('detail.sound')} width={columnWidth}>
          <RoundButton
            label={t('detail.sound')}
            icon="soundEffect"
            tone={isMuted ? 'disabled' : 'soundEffect'}
            size={targets.primary}
            onPress={() => audio.playSpeciesEffect(species.id)}
          />
        </Captioned>
      </View>
      <SizeLevelGauge speciesId={species.id} width={controlsWidth - spacing.sm} />
    </View>
  );
}

function FeedButton({
  species,
  columnWidth,
  onPress,
}: {
  species: Species;
  columnWidth: number;
  onPress(): void;
}): ReactNode {
  const { clock } = useAppStore().services;
  const { t } = useLocale();
  const today = useClockValue(useCallback(() => getLocalDate(clock.getWallTime()), [clock]));
  const isFull = useBeetleProgress(species.id, (progress) => isFullOnDate(progress, today));
  const label = t(isFull ? 'detail.full' : 'detail.feed');
  const size = columnWidth >= 116 ? 108 : targets.primary;
  return (
    <Captioned caption={label} width={columnWidth}>
      <View style={{ marginTop: targets.primary - size }}>
        <RoundButton label={label} tone={isFull ? 'disabled' : 'primary'} size={size} onPress={onPress}>
          <Scenery name="plate" width={size * 0.8} style={styles.plate} />
          <Scenery
            name={`food-${species.foodType}`}
            width={size * 0.6}
            style={[styles.food, isFull && styles.dimmed]}
          />
          {isFull ? (
            <Badge kind="asleep" size={36}>
              <Scenery name="moon" width={22} />
            </Badge>
          ) : (
            <IdleCue />
          )}
        </RoundButton>
      </View>
    </Captioned>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.sm },
  name: { minHeight: 54, marginBottom: spacing.xs, justifyContent: 'center' },
  buttons: { flexDirection: 'row' },
  plate: { position: 'absolute', bottom: 10 },
  food: { marginBottom: spacing.xs },
  dimmed: { opacity: 0.45 },
});
