import { Dimensions, type TextProps } from 'react-native';

/** The root and nested elements of Text, and those of TextInput. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] *';

type ScalingProps = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier'
>;

interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

let fontScale = 1;
let sizeOverrides: Animation[] = [];

// Registered before the app's listeners, which receive the same object.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

/** Stands in for a phone's text size setting. Call it again to scale text that has mounted since. */
export function setFontScale(scale: number): void {
  if (scale !== fontScale) {
    fontScale = scale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }
  sizeOverrides.forEach(override => override.cancel());
  const elements = scale === 1 ? [] : document.querySelectorAll(TEXT_SELECTOR);
  // All sizes are read before any is overridden, because nested text inherits them.
  sizeOverrides = Array.from(elements, element => ({
    element,
    sizes: getScaledSizes(element),
  })).map(({ element, sizes }) => element.animate(sizes, { fill: 'forwards' }));
}

function getScaledSizes(element: Element): Keyframe[] {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale =
    findInheritedProp(element, 'allowFontScaling') === false
      ? 1
      : Math.min(
          fontScale,
          findInheritedProp(element, 'maxFontSizeMultiplier') ?? Infinity,
        );
  const scaleLength = (length: string) =>
    length === 'normal' ? length : `${parseFloat(length) * scale}px`;
  return [
    { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
  ];
}

/** react-native-web does not forward the scaling props to the DOM, so they are read from React's tree. */
function findInheritedProp<Name extends keyof ScalingProps>(
  element: Element,
  name: Name,
): ScalingProps[Name] {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  while (fiber && fiber.memoizedProps?.[name] === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.[name];
}
