import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface GradientProps {
  color: ColorName;
  /** The opacities of evenly spaced stops. */
  opacities: number[];
  isHorizontal?: boolean;
}

/** Fills its parent with one colour of varying opacity. */
export function Gradient({ color, opacities, isHorizontal }: GradientProps) {
  const { colors } = useTheme();
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  const end = isHorizontal ? { x2: 1, y2: 0 } : { x2: 0, y2: 1 };
  return (
    <Svg width="100%" height="100%" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} {...end}>
          {opacities.map((opacity, index) => (
            <Stop
              key={index}
              offset={index / (opacities.length - 1)}
              stopColor={colors[color]}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
