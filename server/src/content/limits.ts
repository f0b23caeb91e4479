const MEGABYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_FOLDER_DEPTH = 20;
export const MAX_CURSOR_LENGTH = 512;

export const MAX_JSON_BODY_BYTES = 5 * MEGABYTE;
export const MAX_UPDATE_BYTES = 8 * MEGABYTE;
export const MAX_ITEM_STATE_BYTES = 16 * MEGABYTE;
export const MAX_IMAGE_BYTES = 20 * MEGABYTE;

export const MAX_IMPORT_UPLOAD_BYTES = 500 * MEGABYTE;
export const MAX_IMPORT_UNPACKED_BYTES = 2048 * MEGABYTE;
export const MAX_IMPORT_ENTRY_COUNT = 50_000;

export const MAX_FILLED_CELL_COUNT = 100_000;
export const MAX_TAB_COUNT = 50;
export const MAX_ROW_COUNT = 1_048_576;
export const MAX_COLUMN_COUNT = 16_384;
export const MAX_CELL_TEXT_LENGTH = 32_767;
export const MAX_FORMULA_LENGTH = 8192;
export const MAX_FORMULA_DEPTH = 64;

export const FREE_PLAN_ITEM_LIMIT = 25;
export const MAX_MEMBER_COUNT = 50;
export const RECENT_ITEM_COUNT = 20;
export const TRASH_RETENTION_DAYS = 30;

export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;

export const MAX_REQUESTS_PER_MINUTE = 1200;
export const MAX_SOCKET_EVENTS_PER_MINUTE = 12_000;
