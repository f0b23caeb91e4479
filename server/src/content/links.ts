export function isAllowedLink(href: string): boolean {
  return /^(https?:\/\/|mailto:)\S/i.test(href);
}
