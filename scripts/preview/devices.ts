export interface DeviceProfile {
  width: number;
  height: number;
  insets: { top?: number; bottom?: number; left?: number; right?: number };
}

export const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  smallPhone: { width: 320, height: 568, insets: { top: 20 } },
  phoneLandscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  smallPhoneLandscape: { width: 568, height: 320, insets: {} },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
} satisfies Record<string, DeviceProfile>;

export type DeviceName = keyof typeof DEVICES;
