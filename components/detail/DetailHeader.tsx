import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Species } from '../../store/catalog/catalog';
import { HeartButton } from '../beetle/HeartButton';
import { useAppStore, useBeetleProgress, useLocale } from '../hooks/useAppStore';
import { useNavigator } from '../hooks/useNavigator';
import { useViewport } from '../hooks/useViewport';
import { Canopy } from '../scenery/Canopy';
import { HEADER_HEIGHT } from '../theme';
import { Header, HeaderTitle } from '../ui/Header';
import { Keyframes } from '../ui/Keyframes';
import { RoundButton } from '../ui/RoundButton';
import { SpeakerButton } from '../ui/SpeakerButton';

interface DetailHeaderProps {
  species: Species;
  width: number;
  /** Once the stage has scrolled away, the header names the species. */
  showsName: boolean;
}

export const DetailHeader = memo(function DetailHeader({
  species: { id },
  width,
  showsName,
}: DetailHeaderProps): ReactNode {
  const { audio, progress } = useAppStore();
  const { t, getSpeciesText } = useLocale();
  const { insets } = useViewport();
  const navigator = useNavigator();
  const isFavourite = useBeetleProgress(id, (row) => row.isFavourite);

  function toggleFavourite(): void {
    progress.toggleFavourite(id);
    if (!isFavourite) audio.playEffect('favourite');
  }

  return (
    <View style={[styles.header, { width }]}>
      {showsName && (
        <Keyframes durationMs={150} opacity={[0, 1]} style={StyleSheet.absoluteFill}>
          <Canopy height={insets.top + HEADER_HEIGHT} />
        </Keyframes>
      )}
      <Header>
        <RoundButton label={t('common.back')} icon="back" onPress={navigator.goBack} />
        {showsName && <HeaderTitle>{getSpeciesText(id, 'name')}</HeaderTitle>}
        {showsName ? (
          <SpeakerButton clipKey={`names/${id}`} />
        ) : (
          <HeartButton label={t('detail.favourite')} isChecked={isFavourite} onPress={toggleFavourite} />
        )}
      </Header>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, start: 0, zIndex: 1, pointerEvents: 'box-none' },
});
