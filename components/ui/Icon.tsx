import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useLocale } from '../hooks/useAppStore';
import { ICON_PATHS, type IconName, type IconPath } from './iconPaths';

const DIRECTIONAL_ICONS: readonly IconName[] = ['back', 'next', 'previous'];

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

export const Icon = memo(function Icon({ name, size, color }: IconProps): ReactNode {
  const { isRtl } = useLocale();
  const paths: readonly IconPath[] = ICON_PATHS[name];
  const transform = isRtl && DIRECTIONAL_ICONS.includes(name) ? 'matrix(-1 0 0 1 48 0)' : undefined;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" testID={`icon-${name}`}>
      {paths.map(({ d, strokeWidth, isFilled }) => (
        <Path
          key={d}
          d={d}
          transform={transform}
          fill={isFilled ? color : 'none'}
          fillRule="evenodd"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
