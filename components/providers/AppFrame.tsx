import { LocaleProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { BOTTOM_CLEARANCE, colors, HEADER_HEIGHT } from '../theme';
import { Direction } from '../ui/Direction';

export interface Viewport {
  width: number;
  height: number;
  /** `side` is the larger of the left and right insets, so that content stays centred. */
  insets: { top: number; bottom: number; side: number };
  isLandscape: boolean;
  fontScale: number;
  /** The width between the side insets. */
  contentWidth: number;
  /** The height between a child screen's header and its bottom clearance. */
  contentHeight: number;
}

export const ViewportContext = createContext<Viewport | undefined>(undefined);

/** Gives every screen its size, its layout direction and gesture handling. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const { input } = useAppStore();
  const { isRtl } = useLocale();
  const window = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const { width, height } = layout ?? window;
  const { fontScale } = window;
  const side = Math.max(left, right);

  const viewport = useMemo(
    () => ({
      width,
      height,
      fontScale,
      insets: { top, bottom, side },
      isLandscape: width > height,
      contentWidth: width - 2 * side,
      contentHeight: height - top - HEADER_HEIGHT - bottom - BOTTOM_CLEARANCE,
    }),
    [width, height, fontScale, top, bottom, side],
  );

  useEffect(() => hideSplashScreen(), []);

  return (
    <GestureHandlerRootView>
      <View
        style={styles.frame}
        onLayout={(event) => setLayout(event.nativeEvent.layout)}
        onTouchStart={input.restartIdleTimeout}
      >
        <ViewportContext value={viewport}>
          <LocaleProvider direction={isRtl ? 'rtl' : 'ltr'}>
            <Direction isRtl={isRtl} style={styles.frame} testID="layout-direction">
              {children}
            </Direction>
          </LocaleProvider>
        </ViewportContext>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface.canopy },
});
