import type { MentionInline } from '#content/document/blocks';
import type {
  SheetRangeHostMessage,
  SheetRangePageMessage,
} from './sheetRange/messages';

export interface RemoteCaret {
  connectionId: string;
  cursor: string;
  name: string;
  color: string;
}

export type EditorCommand =
  | 'bold'
  | 'italic'
  | 'underline'
  | 'strike'
  | 'code'
  | 'paragraph'
  | 'heading1'
  | 'heading2'
  | 'heading3'
  | 'bulletList'
  | 'orderedList'
  | 'taskList'
  | 'blockquote'
  | 'codeBlock'
  | 'focus'
  | 'indent'
  | 'outdent'
  | 'undo'
  | 'redo'
  | 'insertDivider'
  | 'insertTable'
  | 'startMention'
  | 'removeLink'
  | 'deleteSelection'
  | 'addRow'
  | 'addColumn'
  | 'deleteRow'
  | 'deleteColumn'
  | 'deleteTable';

/** What the format toolbar shows for the current selection. */
export interface FormatState {
  activeCommands: EditorCommand[];
  disabledCommands: EditorCommand[];
  isInTable: boolean;
  isImageSelected: boolean;
  href?: string;
  threadId?: string;
}

export interface TextAnchor {
  anchorBlockId: string;
  quote: string;
  /** Encoded Yjs relative positions; absent when the anchor is the whole block. */
  range?: string;
}

export interface ThreadAnchor extends TextAnchor {
  threadId: string;
}

export interface PageParticipant {
  id: string;
  displayName: string;
  shortName: string;
  isAgent: boolean;
  isActive: boolean;
}

export type MentionTarget = Omit<MentionInline, 'type'>;
export type MentionPickerKey = 'ArrowUp' | 'ArrowDown' | 'Enter';

/** From the app to the page. Updates are base64. */
export type HostMessage =
  | { type: 'sync'; update: string }
  | { type: 'update'; update: string }
  | { type: 'ping' }
  | {
      type: 'appearance';
      colors: Record<string, string>;
      isDark: boolean;
      fontScale: number;
    }
  | { type: 'bottomPadding'; height: number }
  | { type: 'title'; title: string }
  | { type: 'carets'; carets: RemoteCaret[] }
  | { type: 'blur' }
  | { type: 'command'; command: EditorCommand }
  | { type: 'setLink'; href: string }
  | { type: 'insertImage'; fileId: string; width: number; height: number }
  | { type: 'image'; fileId: string; dataUrl: string | null }
  | { type: 'participants'; participants: PageParticipant[] }
  | { type: 'itemLabel'; itemId: string; label: string; canOpen: boolean }
  | { type: 'mentionMatches'; isEmpty: boolean }
  /** Without `target` when Enter found no match. */
  | { type: 'insertMention'; target?: MentionTarget }
  | { type: 'threads'; anchors: ThreadAnchor[]; activeThreadId?: string }
  | { type: 'revealBlock'; blockId: string }
  | SheetRangeHostMessage;

/** From the page to the app. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'loaded' }
  | { type: 'pong' }
  | { type: 'update'; update: string; cursor: string | null }
  | { type: 'cursor'; cursor: string | null }
  | { type: 'title'; title: string }
  | { type: 'focus'; isFocused: boolean; isTitle?: boolean }
  | { type: 'format'; format: FormatState }
  | { type: 'commentAnchor'; anchor?: TextAnchor }
  | { type: 'threadPress'; threadId: string }
  | { type: 'linkPress'; href: string }
  | { type: 'linkShortcut' }
  | { type: 'taskToggle' }
  | { type: 'itemPress'; itemId: string }
  | { type: 'itemLabelRequest'; itemId: string }
  | { type: 'imageRequest'; fileId: string }
  | { type: 'imagesOmitted' }
  | { type: 'mentionQuery'; query?: string }
  | { type: 'mentionPickerKey'; key: MentionPickerKey }
  | { type: 'mentionInserted'; target: MentionTarget }
  | SheetRangePageMessage;

export type MessageOfType<Message, Type> = Extract<Message, { type: Type }>;
