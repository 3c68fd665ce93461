import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../libs/theme';

export function BrandMark({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32" fill="none">
      <Circle cx={16} cy={16} r={13} stroke={colors.accentSurface} strokeWidth={4} />
      <Path
        d="M16 3a13 13 0 1 1-13 13"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M13 12v8M19 12v8"
        stroke={colors.textPrimary}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
