/** Hides a mounted view from screen readers. On the web, `inert` also keeps the Tab key out of it. */
export function getHiddenProps(isHidden: boolean) {
  return { 'aria-hidden': isHidden, inert: isHidden };
}
