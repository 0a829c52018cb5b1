import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { languageNameFonts } from '../../assets/fonts';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES, type Language } from '../../store/i18n/languages';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Scenery } from '../scenery/Scenery';
import { BOTTOM_CLEARANCE, colors, controlTones, spacing } from '../theme';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Keyframes } from '../ui/Keyframes';
import { RoundButton } from '../ui/RoundButton';
import { Text } from '../ui/Text';

const MAX_WIDTH = 900;

export function LanguageSheet({ onClose }: { onClose(): void }): ReactNode {
  const { localization } = useAppStore();
  const { t, language: currentLanguage } = useLocale();
  const { contentWidth, height, insets, isLandscape } = useViewport();
  const columnCount = isLandscape ? 5 : 2;
  const gridWidth = Math.min(contentWidth, MAX_WIDTH) - 2 * spacing.lg;
  const buttonWidth = Math.floor((gridWidth - (columnCount - 1) * spacing.sm) / columnCount);

  function selectLanguage(language: Language): void {
    void localization.setLanguage(language);
    onClose();
  }

  return (
    <Dialog onClose={onClose} style={styles.dialog}>
      <Keyframes durationMs={280} translateY={[120, 0]} style={[styles.sheet, { maxHeight: height - insets.top }]}>
        <Scenery name="oak-leaf" width={40} style={styles.leaf} />
        <Scenery name="mushroom" width={52} style={styles.mushroom} />
        <Scenery name="paper-edge" style={styles.edge} />
        <ScrollView
          style={styles.paper}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + BOTTOM_CLEARANCE }]}
        >
          <View style={[styles.header, { width: gridWidth }]}>
            <Icon name="language" size={36} color={controlTones.primary.background} />
            <Text variant="title" isHeading style={styles.title}>
              {t('common.language')}
            </Text>
            <RoundButton label={t('common.close')} icon="close" tone="option" onPress={onClose} />
          </View>
          <View role="radiogroup" style={[styles.grid, { width: gridWidth }]}>
            {LANGUAGES.map((language) => (
              <LanguageButton
                key={language}
                language={language}
                width={buttonWidth}
                isSelected={language === currentLanguage}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </View>
        </ScrollView>
      </Keyframes>
    </Dialog>
  );
}

interface LanguageButtonProps {
  language: Language;
  width: number;
  isSelected: boolean;
  onPress(): void;
}

function LanguageButton({ language, width, isSelected, onPress }: LanguageButtonProps): ReactNode {
  const tone = isSelected ? 'primary' : 'option';
  const color = controlTones[tone].content;
  const name = NATIVE_LANGUAGE_NAMES[language];
  return (
    <RoundButton label={name} role="radio" aria-checked={isSelected} tone={tone} width={width} onPress={onPress}>
      <View style={styles.name}>
        {isSelected && <Icon name="check" size={18} color={color} />}
        <Text
          variant="fact"
          size={22}
          color={color}
          font={languageNameFonts[language]}
          fit={{ width: width - (isSelected ? 34 : 16), lineCount: 1 }}
        >
          {name}
        </Text>
      </View>
    </RoundButton>
  );
}

const styles = StyleSheet.create({
  dialog: { justifyContent: 'flex-end' },
  sheet: { alignSelf: 'stretch' },
  leaf: { position: 'absolute', top: -46, start: 26, transform: [{ rotate: '-18deg' }] },
  mushroom: { position: 'absolute', top: -30, start: 70 },
  edge: { height: 32, marginBottom: -1 },
  paper: { backgroundColor: colors.surface.paper },
  content: { alignItems: 'center', gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingStart: spacing.sm },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
