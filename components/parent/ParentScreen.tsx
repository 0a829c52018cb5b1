import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useAppStore';
import { useNavigator } from '../hooks/useNavigator';
import { useViewport } from '../hooks/useViewport';
import { Scenery } from '../scenery/Scenery';
import { BOTTOM_CLEARANCE, colors, radii, spacing, targets } from '../theme';
import { TapTarget } from '../ui/TapTarget';
import { Text } from '../ui/Text';
import { ParentIcon } from './ParentIcon';

const MAX_COLUMN_WIDTH = 600;
const SPRIG_WIDTH = 120;
const MIN_FIXED_FOOTER_HEIGHT = 560;

export function useColumnWidth(): number {
  return Math.min(MAX_COLUMN_WIDTH, useViewport().contentWidth - 2 * spacing.lg);
}

interface ParentScreenProps extends PropsWithChildren {
  title?: string;
  /** Defaults to the name of the Parent Area. */
  backLabel?: string;
  /** Drawn across the top, behind the back link, instead of the oak sprig. */
  hero?: ReactNode;
  /** Stays at the bottom, or ends the column where the screen is too short for that. */
  footer?: ReactNode;
}

/** A scrolling column under a back link that stays in view. */
export function ParentScreen({ title, backLabel, hero, footer, children }: ParentScreenProps): ReactNode {
  const { t, isRtl } = useLocale();
  const { insets, width, height, fontScale } = useViewport();
  const navigator = useNavigator();
  const columnWidth = useColumnWidth();
  const [isScrolled, setScrolled] = useState(false);
  const label = backLabel ?? t('parent.title');
  const isFooterFixed = footer !== undefined && height / fontScale >= MIN_FIXED_FOOTER_HEIGHT;
  const bottomPadding = insets.bottom + BOTTOM_CLEARANCE;
  const barHeight = insets.top + targets.parent + spacing.sm;

  return (
    <View style={styles.screen}>
      <StatusBar style="dark" />
      <View
        style={[
          styles.bar,
          isScrolled && styles.scrolledBar,
          { paddingTop: insets.top, paddingHorizontal: (width - columnWidth) / 2 - spacing.sm },
        ]}
      >
        <TapTarget
          label={label}
          onPress={navigator.goBack}
          style={({ pressed }) => [styles.back, pressed && styles.pressed]}
        >
          <ParentIcon icon={CaretLeftIcon} size={20} isDirectional />
          <Text variant="bodyBold" color={colors.text.link} fit={{ width: columnWidth - 48, lineCount: 1 }}>
            {label}
          </Text>
        </TapTarget>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > spacing.xs)}
        contentContainerStyle={[
          styles.scroll,
          { paddingTop: hero ? 0 : barHeight, paddingBottom: isFooterFixed ? spacing.lg : bottomPadding },
        ]}
      >
        {hero ?? (
          <Scenery
            name="sprig"
            width={SPRIG_WIDTH}
            style={[styles.sprig, { top: insets.top - spacing.sm }, isRtl && styles.mirrored]}
          />
        )}
        <View style={[styles.column, { width: columnWidth }]}>
          {title && (
            <Text variant="parentTitle" isHeading fit={{ width: columnWidth - SPRIG_WIDTH * 0.7, lineCount: 2 }}>
              {title}
            </Text>
          )}
          {children}
          {!isFooterFixed && footer}
        </View>
      </ScrollView>
      {isFooterFixed && (
        <View style={[styles.footer, { width: columnWidth, paddingBottom: bottomPadding }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface.parent },
  bar: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  scrolledBar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface.parent },
  back: {
    minHeight: targets.parent,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.parentButton,
  },
  pressed: { backgroundColor: colors.surface.pressed },
  scroll: { flexGrow: 1, alignItems: 'center' },
  sprig: { position: 'absolute', end: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
  footer: { alignSelf: 'center', paddingTop: spacing.sm },
  column: { flexGrow: 1, gap: spacing.lg },
});
