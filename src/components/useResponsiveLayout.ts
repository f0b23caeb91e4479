import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 700;
const MIN_WIDE_SHORT_SIDE = 500;

export function useResponsiveLayout() {
  const { width, height } = useWindowDimensions();
  return {
    isWide:
      width >= MIN_WIDE_WIDTH && Math.min(width, height) >= MIN_WIDE_SHORT_SIDE,
  };
}
