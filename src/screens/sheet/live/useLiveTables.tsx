import { useState } from 'react';
import type { LiveTableBlock } from '../../../../editor/sheetRange/messages';
import type { Item } from '../../../api/types';
import { usePageMessage } from '../../document/bridgeHooks';
import type { EditorBridge } from '../../document/EditorBridge';
import { useCellEditor } from '../formula/useCellEditor';
import { InsertLiveTableFlow } from './InsertLiveTableFlow';
import { LiveTable } from './LiveTable';

/** The live tables of a document. Render `element` below the editor page: it holds the formula bar. */
export function useLiveTables(bridge: EditorBridge, document: Item) {
  const [blocks, setBlocks] = useState<LiveTableBlock[]>([]);
  const [editedBlockId, setEditedBlockId] = useState<string>();
  const [isInserting, setIsInserting] = useState(false);
  const editor = useCellEditor();
  const isEditing = editor.edit !== undefined;

  usePageMessage(bridge, 'liveTables', message => {
    // Before the table unmounts and releases its sheet.
    if (!message.blocks.some(block => block.blockId === editedBlockId)) {
      editor.commitEdit();
      editor.cancelEdit();
    }
    setBlocks(message.blocks);
  });
  usePageMessage(
    bridge,
    'focus',
    ({ isFocused }) => isFocused && editor.commitEdit(),
  );

  const element = (
    <>
      {blocks.map(block => (
        <LiveTable
          key={block.blockId}
          {...block}
          bridge={bridge}
          editor={editor}
          isEdited={isEditing && block.blockId === editedBlockId}
          onEditStart={() => {
            bridge.sendMessage({ type: 'blur' });
            setEditedBlockId(block.blockId);
          }}
        />
      ))}
      {isInserting && (
        <InsertLiveTableFlow
          document={document}
          onInsert={source => {
            bridge.sendMessage({ type: 'insertLiveTable', source });
            setIsInserting(false);
          }}
          onClose={() => setIsInserting(false)}
        />
      )}
    </>
  );

  function openInsertFlow() {
    bridge.sendMessage({ type: 'blur' });
    setIsInserting(true);
  }

  return { element, isEditing, stopEditing: editor.commitEdit, openInsertFlow };
}
