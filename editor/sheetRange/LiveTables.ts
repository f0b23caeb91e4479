import { Extension } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { findBlockPosition } from '../blockPositions';
import { insertBlock } from '../commands';
import { addHostListener, sendToHost } from '../host';
import { LiveTableView } from './LiveTableView';
import type { LiveTableBlock, LiveTableContent } from './messages';

const NODE_NAME = 'sheetRange';

const views = new Set<LiveTableView>();
/** Kept apart from the views, which ProseMirror may rebuild at any time. */
const contentsByBlockId = new Map<string, LiveTableContent>();
let reportedBlocksJson = '[]';

/** Tells the app which ranges to send, once the current transaction has been drawn. */
function scheduleBlockReport(): void {
  queueMicrotask(() => {
    const blocksById = new Map<string, LiveTableBlock>();
    for (const { block } of views) {
      if (block.blockId) {
        blocksById.set(block.blockId, block);
      }
    }
    const blocks = [...blocksById.values()];
    if (JSON.stringify(blocks) !== reportedBlocksJson) {
      reportedBlocksJson = JSON.stringify(blocks);
      sendToHost({ type: 'liveTables', blocks });
    }
  });
}

function createNodeView(node: Node) {
  const view = new LiveTableView(node);
  const renderView = () => {
    view.renderContent(contentsByBlockId.get(view.block.blockId));
    scheduleBlockReport();
  };
  views.add(view);
  renderView();
  return {
    dom: view.element,
    stopEvent: () => true,
    ignoreMutation: () => true,
    update(nextNode: Node) {
      if (nextNode.type.name !== NODE_NAME) {
        return false;
      }
      view.node = nextNode;
      renderView();
      return true;
    },
    destroy() {
      views.delete(view);
      scheduleBlockReport();
    },
  };
}

/** Draws `sheetRange` nodes from the display values that the app sends. */
export const LiveTables = Extension.create({
  name: 'liveTables',

  onBeforeCreate() {
    const { editor } = this;
    addHostListener('liveTableContent', ({ blockId, content }) => {
      contentsByBlockId.set(blockId, content);
      for (const view of views) {
        if (view.block.blockId === blockId) {
          view.renderContent(content);
        }
      }
    });
    addHostListener('insertLiveTable', ({ source }) => {
      const table = editor.schema.node(NODE_NAME, source);
      editor.chain().command(insertBlock(table)).scrollIntoView().run();
    });
    addHostListener('updateLiveTable', ({ blockId, source }) => {
      const position = findBlockPosition(editor.state.doc, blockId)?.position;
      if (position !== undefined) {
        editor.view.dispatch(
          editor.state.tr.setNodeMarkup(position, undefined, {
            id: blockId,
            ...source,
          }),
        );
      }
    });
    addHostListener('removeLiveTable', ({ blockId }) => {
      const position = findBlockPosition(editor.state.doc, blockId)?.position;
      if (position !== undefined) {
        editor.commands.deleteRange({ from: position, to: position + 1 });
      }
    });
    // The keyboard and the formula bar shorten the page after a cell was pressed.
    window.addEventListener('resize', () =>
      views.forEach(view => view.revealEditedCell()),
    );
  },

  addProseMirrorPlugins: () => [
    new Plugin({ props: { nodeViews: { [NODE_NAME]: createNodeView } } }),
  ],
});
