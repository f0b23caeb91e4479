import { Text, type TextProps } from '../../../components/Text';
import { fonts } from '../../../theme/typography';
import { BODY_RATIOS } from './fitBlocks';

const LETTER_SPACING_RATIO = -0.012;

interface SlideTextProps extends TextProps {
  fontSize: number;
  font?: keyof typeof fonts;
  lineHeightRatio?: number;
}

/** Text that scales with its slide, and so not with the system's font size. */
export function SlideText({
  fontSize,
  font = 'regular',
  lineHeightRatio = BODY_RATIOS.lineHeight,
  style,
  ...props
}: SlideTextProps) {
  const textStyle = {
    fontSize,
    fontFamily: fonts[font],
    lineHeight: fontSize * lineHeightRatio,
    letterSpacing: fontSize * LETTER_SPACING_RATIO,
  };
  return (
    <Text allowFontScaling={false} style={[textStyle, style]} {...props} />
  );
}
