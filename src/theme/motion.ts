import { useReducedMotion } from 'react-native-reanimated';

export const durationsMs = {
  menuFadeIn: 80,
  menuFadeOut: 100,
  tabPill: 160,
  sidebar: 280,
  shimmer: 1150,
  shimmerRowStagger: 90,
};

/** Reanimated's `withTiming` and `withSpring` follow Reduce Motion by themselves; its CSS transitions do not. */
export function useMovementDuration(name: keyof typeof durationsMs): number {
  return useReducedMotion() ? 0 : durationsMs[name];
}
