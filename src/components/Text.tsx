import { createContext, useContext } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import {
  MAX_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
  type TextVariant,
  typography,
} from '../theme/typography';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const inheritedMaxFontScale = useContext(MaxFontScaleContext);
  // At 200%, one word of a large title is wider than a phone.
  const maxFontScale =
    variant === 'largeTitle' ? MAX_HEADER_FONT_SCALE : inheritedMaxFontScale;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
