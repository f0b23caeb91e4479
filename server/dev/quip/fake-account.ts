export const FAKE_QUIP_TOKEN = 'quip-demo-token';

export interface FakeMessage {
  id: string;
  author_name: string;
  created_usec: number;
  text?: string;
  files?: { name: string; hash: string }[];
  mention_user_ids?: string[];
  annotation?: { id: string; highlight_section_ids?: string[] };
}

export interface FakeThread {
  title: string;
  type?: 'DOCUMENT' | 'SPREADSHEET' | 'SLIDES' | 'CHAT';
  secretPath?: string;
  html?: string;
  messages?: FakeMessage[];
  blobs?: Record<string, Buffer>;
  isDeleted?: boolean;
}

export interface FakeFolder {
  title: string;
  threadIds?: string[];
  /** An id without a folder is a restricted child. */
  folderIds?: string[];
}

/** The folder ids `private`, `starred` and `trash` are the user's own folders. */
export interface FakeAccount {
  name: string;
  sharedFolderIds: string[];
  groupFolderIds?: string[];
  folders: Record<string, FakeFolder | undefined>;
  threads: Record<string, FakeThread | undefined>;
  userNames?: Record<string, string | undefined>;
}
