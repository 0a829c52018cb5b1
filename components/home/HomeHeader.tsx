import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NATIVE_LANGUAGE_NAMES } from '../../store/i18n/languages';
import { useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Scenery } from '../scenery/Scenery';
import { colors, spacing } from '../theme';
import { Icon } from '../ui/Icon';
import { LockButton } from '../ui/LockButton';
import { RoundButton } from '../ui/RoundButton';
import { Text } from '../ui/Text';

export function HomeHeader({ onLanguagePress }: { onLanguagePress(): void }): ReactNode {
  const { t, language } = useLocale();
  const isNarrow = useViewport().contentWidth < 370;
  const languageName = NATIVE_LANGUAGE_NAMES[language];
  const buttonWidth = isNarrow ? 118 : 136;
  return (
    <>
      <View accessible role="heading" aria-label={t('appName')}>
        <Scenery name="wordmark" width={isNarrow ? 104 : 140} />
      </View>
      <View style={styles.controls}>
        <RoundButton
          label={`${t('common.language')}: ${languageName}`}
          tone="primary"
          width={buttonWidth}
          onPress={onLanguagePress}
        >
          <View style={styles.language}>
            <Icon name="language" size={24} color={colors.text.onDark} />
            <Text variant="label" color={colors.text.onDark} fit={{ width: buttonWidth - 44, lineCount: 1 }}>
              {languageName}
            </Text>
          </View>
        </RoundButton>
        <LockButton destination="parent" color={colors.surface.meadow} backgroundColor={colors.surface.canopyInset} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginEnd: -spacing.sm },
  language: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
