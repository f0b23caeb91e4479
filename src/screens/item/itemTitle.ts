/** The title of a new item. An editor shows it as a placeholder. */
export const UNTITLED = 'Untitled';
