import { useState } from 'react';

/** `hoverProps` go on a Pressable. */
export function useHover() {
  const [isHovered, setIsHovered] = useState(false);
  return {
    isHovered,
    hoverProps: {
      onHoverIn: () => setIsHovered(true),
      onHoverOut: () => setIsHovered(false),
    },
  };
}
