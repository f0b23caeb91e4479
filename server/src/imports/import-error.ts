/** One entry or image cannot be imported. `message` is text for users. */
export class ImportError extends Error {}

/** The job cannot continue. `message` is text for users. */
export class FatalImportError extends Error {}

export const DAMAGED_FILE_MESSAGE = 'The file is damaged.';
export const TOO_DEEP_MESSAGE = 'The content is nested too deeply.';
