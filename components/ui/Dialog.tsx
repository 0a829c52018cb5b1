import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useNavigation } from 'expo-router';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { colors } from '../theme';
import { Direction } from './Direction';

interface DialogProps extends PropsWithChildren {
  onClose(): void;
  style?: StyleProp<ViewStyle>;
}

/** Open while mounted. It closes on a tap outside, on the back button, and when its screen loses focus. */
export function Dialog({ onClose, style, children }: DialogProps): ReactNode {
  const { input } = useAppStore();
  const { isRtl } = useLocale();
  const navigation = useNavigation();

  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
  useEffect(() => {
    input.ignoreTapsBriefly();
    return input.ignoreTapsBriefly;
  }, [input]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <Direction isRtl={isRtl} style={[styles.scrim, style]} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => input.isAcceptingTaps() && onClose()}
        />
        {children}
      </Direction>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
});
