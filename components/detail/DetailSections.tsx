import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { scientificNameFont } from '../../assets/fonts';
import type { SceneryKey } from '../../assets/images/scenery';
import type { ClipKey } from '../../store/audio/types';
import type { Species } from '../../store/catalog/catalog';
import { useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Scenery } from '../scenery/Scenery';
import { colors, controlTones, spacing } from '../theme';
import { Icon } from '../ui/Icon';
import { SpeakerButton } from '../ui/SpeakerButton';
import { Text } from '../ui/Text';
import { FactList } from './FactList';
import { RangeMap } from './RangeMap';
import { SizeRuler } from './SizeRuler';

const MAX_CONTENT_WIDTH = 640;

/** Everything below the action panel: the size, the map and the facts. */
export const DetailSections = memo(function DetailSections({
  species,
  width,
}: {
  species: Species;
  width: number;
}): ReactNode {
  const { t } = useLocale();
  const { insets } = useViewport();
  const contentWidth = Math.min(MAX_CONTENT_WIDTH, width - 2 * spacing.lg);
  return (
    <>
      <Section edge="meadow-edge" color={colors.surface.size} width={width}>
        <View style={styles.scrollHint}>
          <Icon name="down" size={26} color={controlTones.primary.background} />
        </View>
        <SectionTitle pictogram="size" title={t('detail.sizeTitle')} clipKey="phrases/size" width={contentWidth} />
        <SizeRuler species={species} width={contentWidth} />
      </Section>
      <Section edge="sea-edge" color={colors.surface.map} previousColor={colors.surface.size} width={width}>
        <SectionTitle
          pictogram="distribution"
          title={t('detail.mapTitle')}
          clipKey="phrases/map"
          width={contentWidth}
        />
        <RangeMap species={species} width={contentWidth} />
      </Section>
      <Section edge="paper-edge" color={colors.surface.paper} previousColor={colors.surface.map} width={width}>
        <FactList species={species} width={contentWidth} />
        <View style={styles.scientificName}>
          <Text variant="captionBold" isCentered color={colors.text.secondary}>
            {t('detail.scientificName')}
          </Text>
          <Text
            variant="body"
            size={21}
            isCentered
            font={scientificNameFont}
            fit={{ width: contentWidth - 96, lineCount: 2 }}
          >
            {species.scientificName}
          </Text>
        </View>
      </Section>
      <Scenery name="undergrowth" style={styles.undergrowth} />
      <View style={{ height: insets.bottom + 1, marginTop: -1, backgroundColor: colors.surface.canopy }} />
    </>
  );
});

interface SectionProps extends PropsWithChildren {
  edge: SceneryKey;
  color: string;
  previousColor?: string;
  width: number;
}

/** The colour fills the column, under a side inset too, and the content keeps to `width`. */
function Section({ edge, color, previousColor, width, children }: SectionProps): ReactNode {
  return (
    <View style={{ backgroundColor: previousColor }}>
      <Scenery name={edge} style={styles.edge} />
      <View style={{ backgroundColor: color }}>
        <View style={[styles.content, { width }]}>{children}</View>
      </View>
    </View>
  );
}

function SectionTitle({
  pictogram,
  title,
  clipKey,
  width,
}: {
  pictogram: SceneryKey;
  title: string;
  clipKey: ClipKey;
  width: number;
}): ReactNode {
  return (
    <View style={[styles.titleRow, { width }]}>
      <Scenery name={pictogram} width={44} />
      <Text variant="title" size={22} isHeading style={styles.title}>
        {title}
      </Text>
      <SpeakerButton clipKey={clipKey} label={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { height: 36, marginBottom: -1 },
  content: { alignItems: 'center', paddingBottom: spacing.sm },
  scrollHint: { marginTop: -spacing.lg, marginBottom: spacing.xxl },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, zIndex: 1 },
  title: { flex: 1 },
  scientificName: { alignItems: 'center', paddingTop: spacing.xl },
  undergrowth: { width: '100%', aspectRatio: 390 / 170, marginTop: -56, pointerEvents: 'none' },
});
