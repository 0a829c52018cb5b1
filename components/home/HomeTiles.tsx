import type { Href } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useAppStore';
import { useNavigator } from '../hooks/useNavigator';
import { useViewport } from '../hooks/useViewport';
import { Artboard, fitScale, Layer, SceneryLayer } from '../scenery/Artboard';
import { colors, radii, spacing, targets } from '../theme';
import type { TextBox } from '../ui/fitFontSize';
import { IdleCue } from '../ui/IdleCue';
import { SpringTarget } from '../ui/SpringTarget';
import { Text } from '../ui/Text';
import { ACTIVITIES, ROW_LAYOUT, SHELF_LAYOUT, TREE_LAYOUT, type ActivityName } from './homeLayouts';
import { TileArt } from './TileArt';

const ROUTES: Record<ActivityName, Href> = {
  encyclopedia: '/encyclopedia',
  flashcards: '/flashcards',
  quiz: '/quiz/picture',
  silhouetteQuiz: '/quiz/silhouette',
  collection: '/collection',
};

/** In design units. A label can be wider than its picture. */
const LABEL_OVERHANG = 20;
const MIN_SHELF_HEIGHT = 400;

export const HomeTiles = memo(function HomeTiles(): ReactNode {
  const { isRtl } = useLocale();
  const { contentWidth, contentHeight, isLandscape } = useViewport();
  const landscapeLayout = contentHeight < MIN_SHELF_HEIGHT ? ROW_LAYOUT : SHELF_LAYOUT;
  const { size, labelBox, backdrop, tiles } = isLandscape ? landscapeLayout : TREE_LAYOUT;
  const scale = fitScale(size, contentWidth, contentHeight);

  return (
    <View style={!isLandscape && styles.grounded}>
      <Artboard size={size} scale={scale}>
        {backdrop.map((layer) => (
          <SceneryLayer key={layer.y} {...layer} />
        ))}
        {ACTIVITIES.map((activity) => {
          const { x, y, width } = tiles[activity];
          return (
            <Layer
              key={activity}
              x={isRtl ? size.width - x : x}
              y={y}
              width={width + 2 * LABEL_OVERHANG}
              height={width}
            >
              <HomeTile activity={activity} width={width * scale} scale={scale} labelBox={labelBox} />
            </Layer>
          );
        })}
      </Artboard>
    </View>
  );
});

interface HomeTileProps {
  activity: ActivityName;
  width: number;
  scale: number;
  labelBox: TextBox;
}

function HomeTile({ activity, width, scale, labelBox }: HomeTileProps): ReactNode {
  const { t } = useLocale();
  const navigator = useNavigator();
  const isHero = activity === 'encyclopedia';
  const label = t(`home.${activity}`);
  const fontSize = Math.max(15, (isHero ? 22 : 18) * scale);
  return (
    <SpringTarget label={label} onPress={() => navigator.push(ROUTES[activity])} contentStyle={styles.tile}>
      <TileArt activity={activity} width={width} />
      <View style={[styles.label, { paddingHorizontal: spacing.md * scale, paddingVertical: 6 * scale }]}>
        <Text
          variant="label"
          isCentered
          size={fontSize}
          fit={{ ...labelBox, width: Math.max(labelBox.width * scale, width - spacing.xxl) }}
        >
          {label}
        </Text>
      </View>
      {isHero && <IdleCue />}
    </SpringTarget>
  );
}

const styles = StyleSheet.create({
  grounded: { marginTop: 'auto' },
  tile: { alignItems: 'center', minWidth: targets.primary, minHeight: targets.primary },
  label: {
    borderRadius: radii.group,
    backgroundColor: colors.surface.paper,
    borderBottomWidth: 4,
    borderColor: colors.surface.paperShadow,
  },
});
