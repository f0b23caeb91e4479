import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { FormatState } from '../../../editor/messages';
import type { Item } from '../../api/types';
import { useBottomInset } from '../../components/useBottomInset';
import { gutters, MAX_FORM_WIDTH } from '../../theme/layout';
import { MentionPicker } from '../conversation/MentionPicker';
import { usePageMessage } from './bridgeHooks';
import type { EditorBridge } from './EditorBridge';
import { LinkSheet } from './LinkSheet';
import { FormatToolbar, type ToolbarPanel } from './toolbar/FormatToolbar';
import { InsertPanel } from './toolbar/InsertPanel';
import { SelectionActions } from './toolbar/SelectionActions';
import { StylePanel } from './toolbar/StylePanel';
import { UploadStatus } from './toolbar/UploadStatus';
import { useImageInsertion } from './useImageInsertion';
import { useMentionPicker } from './useMentionPicker';

const CONTROL_GAP = 8;
const INITIAL_FORMAT: FormatState = {
  activeCommands: [],
  disabledCommands: [],
  isInTable: false,
  isImageSelected: false,
};

interface EditingControlsProps {
  bridge: EditorBridge;
  item: Item;
  isVisible: boolean;
  onComment(): void;
  onLiveTable(): void;
  onOpenThread(threadId: string): void;
}

/** The format toolbar, and above it one of: the mention picker, a panel, or the selection's actions. */
export function EditingControls({
  bridge,
  item,
  isVisible,
  onComment,
  onLiveTable,
  onOpenThread,
}: EditingControlsProps) {
  const [format, setFormat] = useState(INITIAL_FORMAT);
  const [openPanel, setOpenPanel] = useState<ToolbarPanel>();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const mentionPicker = useMentionPicker(bridge, item);
  const { addImage, isAddingImage } = useImageInsertion(bridge, item.id);
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const openLinkSheet = () => setIsLinkSheetOpen(true);
  usePageMessage(bridge, 'format', message => setFormat(message.format));
  usePageMessage(bridge, 'linkShortcut', openLinkSheet);
  usePageMessage(
    bridge,
    'focus',
    ({ isFocused }) => isFocused || setOpenPanel(undefined),
  );

  const commandProps = { format, onCommand: bridge.runCommand };
  const isMentioning = mentionPicker.candidates.length > 0;

  function togglePanel(panel: ToolbarPanel) {
    setOpenPanel(panel === openPanel ? undefined : panel);
    bridge.runCommand('focus');
  }

  function renderAccessory() {
    if (isMentioning) {
      return <MentionPicker {...mentionPicker} />;
    }
    if (openPanel === 'style') {
      return <StylePanel {...commandProps} onLink={openLinkSheet} />;
    }
    if (openPanel === 'insert') {
      return (
        <InsertPanel
          {...commandProps}
          onImage={addImage}
          onLiveTable={onLiveTable}
          onLink={openLinkSheet}
          onClose={() => setOpenPanel(undefined)}
        />
      );
    }
    return isAddingImage ? (
      <UploadStatus />
    ) : (
      <SelectionActions
        {...commandProps}
        onEditLink={openLinkSheet}
        onOpenThread={onOpenThread}
      />
    );
  }

  return (
    <>
      {isVisible && (
        <View
          style={[
            styles.controls,
            { paddingBottom: isKeyboardVisible ? CONTROL_GAP : bottomInset },
          ]}
        >
          {renderAccessory()}
          <FormatToolbar
            {...commandProps}
            openPanel={openPanel}
            isMentioning={isMentioning}
            onTogglePanel={togglePanel}
            onComment={onComment}
          />
        </View>
      )}
      {isLinkSheetOpen && (
        <LinkSheet
          href={format.href}
          onSubmit={href =>
            bridge.sendFocusedMessage({ type: 'setLink', href })
          }
          onClose={() => setIsLinkSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    paddingHorizontal: gutters.list,
    gap: CONTROL_GAP,
  },
});
