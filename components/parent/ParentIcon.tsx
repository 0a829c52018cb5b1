import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../hooks/useAppStore';
import { colors } from '../theme';

interface ParentIconProps {
  icon: Icon;
  size?: number;
  color?: string;
  /** An arrow: drawn as a bold line, and mirrored in a right-to-left layout. */
  isDirectional?: boolean;
}

export function ParentIcon({
  icon: Glyph,
  size = 26,
  color = colors.text.link,
  isDirectional,
}: ParentIconProps): ReactNode {
  const { isRtl } = useLocale();
  return (
    <View style={isDirectional && isRtl && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={color} weight={isDirectional ? 'bold' : 'duotone'} />
    </View>
  );
}
