import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { ItemEditorProps } from '../item/itemEditor';
import { ItemFrame } from '../item/ItemFrame';
import { usePageMessage } from './bridgeHooks';
import { EditorBridge } from './EditorBridge';
import { EditorPage } from './EditorPage';
import { useDocumentTitle } from './useDocumentTitle';
import { useRemoteCarets } from './useRemoteCarets';

export function DocumentEditor(props: ItemEditorProps) {
  const { item, replica } = props;
  const [bridge] = useState(() => new EditorBridge(replica));
  const [isEditing, setIsEditing] = useState(false);
  usePageMessage(bridge, 'focus', ({ isFocused }) => setIsEditing(isFocused));
  useDocumentTitle(bridge, item);
  useRemoteCarets(bridge, replica);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ItemFrame
        {...props}
        isEditing={isEditing}
        onDone={() => bridge.sendMessage({ type: 'blur' })}
      >
        <EditorPage bridge={bridge} />
      </ItemFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
