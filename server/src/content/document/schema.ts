import { type Extensions, getSchema } from '@tiptap/core';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import {
  Table,
  TableCell,
  TableHeader,
  TableRow,
} from '@tiptap/extension-table';
import { UniqueID } from '@tiptap/extension-unique-id';
import { StarterKit } from '@tiptap/starter-kit';
import { ySyncPluginKey } from '@tiptap/y-tiptap';
import { isAllowedLink } from '../links.ts';
import { BLOCK_TYPES } from './body.ts';
import { ImageNode, MentionNode, SheetRangeNode } from './nodes.ts';

/** The nodes and marks of a document. Adding one requires a new SCHEMA_VERSION. */
export const documentExtensions: Extensions = [
  StarterKit.configure({
    heading: { levels: [1, 2, 3] },
    link: {
      openOnClick: false,
      defaultProtocol: 'https',
      isAllowedUri: isAllowedLink,
    },
    // Yjs owns undo, and a trailing node would edit a document when it is opened.
    undoRedo: false,
    trailingNode: false,
  }),
  TaskList,
  TaskItem.configure({ nested: true }),
  Table.configure({ renderWrapper: true }),
  TableRow,
  TableHeader.extend({ content: 'paragraph+' }),
  TableCell.extend({ content: 'paragraph+' }),
  ImageNode,
  MentionNode,
  SheetRangeNode,
  UniqueID.configure({
    types: BLOCK_TYPES,
    filterTransaction: transaction => !transaction.getMeta(ySyncPluginKey),
  }),
];

export const documentSchema = /* @__PURE__ */ getSchema(documentExtensions);
