import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BeetleImage } from '../../components/beetle/BeetleImage';
import { FEATURED } from '../../components/beetle/featuredSpecies';
import { useAppStore, useLocale, useSetting } from '../../components/hooks/useAppStore';
import { LanguageSheet } from '../../components/language/LanguageSheet';
import { Group } from '../../components/parent/Group';
import { OptionGrid } from '../../components/parent/OptionGrid';
import { ParentScreen } from '../../components/parent/ParentScreen';
import { ResetProgress } from '../../components/parent/ResetProgress';
import { ButtonRow, Row } from '../../components/parent/Row';
import { SwitchRow } from '../../components/parent/SwitchRow';
import { colors, spacing } from '../../components/theme';
import { Deferred } from '../../components/ui/Deferred';
import { Text } from '../../components/ui/Text';
import { NATIVE_LANGUAGE_NAMES } from '../../store/i18n/languages';
import { AUTO_INTERVALS_SECONDS } from '../../store/settings/createSettings';

export default function SettingsScreen(): ReactNode {
  const { services, settings } = useAppStore();
  const { t, language } = useLocale();
  const isMuted = useSetting('isMuted');
  const interval = useSetting('autoIntervalSeconds');
  const [isSheetOpen, setSheetOpen] = useState(false);

  return (
    <ParentScreen title={t('settings.title')}>
      <Group title={t('settings.sound')}>
        <SwitchRow
          icon={SpeakerSlashIcon}
          title={t('settings.mute')}
          body={t('settings.muteBody')}
          isOn={isMuted}
          onToggle={() => settings.update({ isMuted: !isMuted })}
        />
        <View>
          <Row icon={CardsIcon} title={t('settings.interval')} body={t('settings.intervalBody')} />
          <View style={styles.intervals}>
            <OptionGrid
              options={AUTO_INTERVALS_SECONDS}
              selected={interval}
              getLabel={(value) => t('units.seconds', { value })}
              onSelect={(autoIntervalSeconds) => settings.update({ autoIntervalSeconds })}
            />
          </View>
        </View>
      </Group>
      <Group>
        <ButtonRow
          icon={TranslateIcon}
          title={t('common.language')}
          body={NATIVE_LANGUAGE_NAMES[language]}
          detail={NATIVE_LANGUAGE_NAMES[language]}
          onPress={() => setSheetOpen(true)}
        />
      </Group>
      <Deferred>
        <ResetProgress />
        <View style={styles.version}>
          <BeetleImage speciesId={FEATURED.jewel} size={60} />
          <Text variant="caption" color={colors.text.secondary}>{`${t('appName')} ${services.appVersion}`}</Text>
        </View>
      </Deferred>
      {isSheetOpen && <LanguageSheet onClose={() => setSheetOpen(false)} />}
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  intervals: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  version: { marginTop: 'auto', alignItems: 'center', gap: spacing.sm },
});
