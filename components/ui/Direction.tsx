import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** Sets the layout direction of its children. Without `isRtl` it keeps art, maps and numbers from being mirrored. */
export function Direction({ isRtl = false, style, ...props }: ViewProps & { isRtl?: boolean }): ReactNode {
  const direction = isRtl ? 'rtl' : 'ltr';
  // The browser preview takes the direction as a prop.
  const directionProps = Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction } as const] };
  return <View {...props} {...directionProps} />;
}
