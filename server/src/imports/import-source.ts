import type { SourceFile } from './convert/convert.task.ts';
import type { ParsedMessage } from './convert/parsed-content.ts';
import type { Outcome } from './import-job-store.ts';
import type { ImportEntryRow } from './imports.tables.ts';

export interface SourceEntry extends Pick<
  ImportEntryRow,
  'path' | 'title' | 'sourceType' | 'addresses' | 'folderPath' | 'isStarred'
> {
  /** The same in every import of this content. */
  key: string;
  isPrivate: boolean;
  /** Set for an entry that will not be imported. */
  outcome?: Outcome;
}

export interface EntryContent {
  file: SourceFile;
  messageFile?: SourceFile;
  messages: ParsedMessage[];
  notes: string[];
}

/** An upload or a Quip account. The methods throw ImportError or FatalImportError. */
export interface ImportSource {
  listEntries(): Promise<SourceEntry[]>;
  readEntry(entry: ImportEntryRow): Promise<EntryContent>;
  readImage(entry: ImportEntryRow, address: string): Promise<Uint8Array>;
  /** The values of `addresses` by which a link in `entry` may name another entry. */
  listTargetAddresses(entry: ImportEntryRow, href: string): string[];
  close?(): void;
}
