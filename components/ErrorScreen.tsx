import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { BeetleImage } from './beetle/BeetleImage';
import { FEATURED } from './beetle/featuredSpecies';
import { useAppStore, useLocale } from './hooks/useAppStore';
import { useViewport } from './hooks/useViewport';
import { colors, spacing, targets } from './theme';
import { ChildScreen } from './ui/ChildScreen';
import { RoundButton } from './ui/RoundButton';
import { Text } from './ui/Text';

/** Shown in place of a screen that threw while rendering. */
export function ErrorScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  const { audio } = useAppStore();
  const { t } = useLocale();
  const { contentWidth, contentHeight, isLandscape } = useViewport();
  const textBox = { width: (isLandscape ? contentWidth * 0.4 : contentWidth) - spacing.xxl, lineCount: 3 };

  useEffect(() => audio.stop(), [audio]);

  function returnHome(): void {
    router.dismissTo('/');
    void retry();
  }

  return (
    <ChildScreen scene="results">
      <BeetleImage
        speciesId={FEATURED.ladybird}
        size={Math.min(220, contentHeight * (isLandscape ? 0.7 : 0.36))}
        style={{ transform: [{ rotate: '160deg' }] }}
      />
      <View style={{ gap: spacing.sm, alignItems: 'center' }}>
        <Text variant="speciesName" isHeading isCentered color={colors.surface.canopy} fit={textBox}>
          {t('error.title')}
        </Text>
        <Text variant="fact" isCentered fit={textBox}>
          {t('error.body')}
        </Text>
      </View>
      <RoundButton label={t('common.home')} icon="home" tone="primary" size={targets.primary} onPress={returnHome} />
    </ChildScreen>
  );
}
