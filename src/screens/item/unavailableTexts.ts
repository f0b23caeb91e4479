/** Why an item's content is not shown: on its own screen, in a live table or on a slide. */
export const UNAVAILABLE_ITEM_TEXTS = {
  noAccess: {
    icon: 'lock-closed-outline',
    title: 'No access',
    message: 'Ask the person who shared this.',
  },
  trashed: {
    icon: 'trash-outline',
    title: 'This item was deleted',
    message: 'Look for it in Trash.',
  },
  notCached: {
    icon: 'cloud-offline-outline',
    title: 'Not available offline',
    message: 'Connect once to keep this on your device.',
  },
} as const;
