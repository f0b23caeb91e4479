import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '#content/limits';
import { SheetEditError } from '#content/sheet/sheet-edit-error';
import type { SheetModel, TabInfo } from '#content/sheet/sheet-model';
import { addTab, deleteTab, renameTab } from '#content/sheet/tab-edits';
import { describeError } from '../../api/errors';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { runSheetEdit } from './runSheetEdit';

interface TabsSheetProps {
  model: SheetModel;
  openTabId: string;
  onSelect(tabId: string): void;
  onClose(): void;
}

/** Switches, adds, renames and deletes tabs. */
export function TabsSheet({
  model,
  openTabId,
  onSelect,
  onClose,
}: TabsSheetProps) {
  const styles = useStyles(createStyles);
  const [prompt, setPrompt] = useState<{
    kind: 'rename' | 'delete';
    tab: TabInfo;
  }>();
  const tabs = model.listTabs();

  function openTab(tabId: string) {
    onSelect(tabId);
    onClose();
  }

  if (prompt?.kind === 'rename') {
    return (
      <TextPromptSheet
        title="Rename tab"
        label="Tab name"
        submitLabel="Save"
        lengthLimit={MAX_NAME_LENGTH}
        initialValue={prompt.tab.name}
        onSubmit={async name => renameTab(model, prompt.tab.id, name)}
        describeError={error =>
          error instanceof SheetEditError ? error.message : describeError(error)
        }
        onClose={onClose}
      />
    );
  }
  if (prompt?.kind === 'delete') {
    return (
      <ConfirmSheet
        title={`Delete “${prompt.tab.name}”?`}
        message="Its cells are deleted for everyone, and formulas that use them show #REF."
        confirmLabel="Delete tab"
        isDestructive
        onConfirm={() => {
          runSheetEdit(() => deleteTab(model, prompt.tab.id));
          onClose();
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title="Tabs" onClose={onClose}>
      <Card>
        {tabs.map(tab => {
          const isOpen = tab.id === openTabId;
          return (
            <View key={tab.id} style={styles.row}>
              <View style={styles.name}>
                <ListRow
                  role="radio"
                  aria-checked={isOpen}
                  icon={isOpen ? 'checkmark-circle' : 'grid-outline'}
                  color={isOpen ? 'spreadsheet' : undefined}
                  title={tab.name}
                  onPress={() => openTab(tab.id)}
                />
              </View>
              <View style={styles.buttons}>
                <IconButton
                  icon="pencil-outline"
                  label={`Rename ${tab.name}`}
                  variant="plain"
                  onPress={() => setPrompt({ kind: 'rename', tab })}
                />
                {tabs.length > 1 && (
                  <IconButton
                    icon="trash-outline"
                    label={`Delete ${tab.name}`}
                    variant="plain"
                    onPress={() => setPrompt({ kind: 'delete', tab })}
                  />
                )}
              </View>
            </View>
          );
        })}
      </Card>
      <Button
        label="Add tab"
        icon="add"
        variant="outline"
        onPress={() => runSheetEdit(() => openTab(addTab(model)))}
      />
    </BottomSheet>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row' },
    name: { flex: 1 },
    buttons: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: 4,
      borderTopWidth: 1,
      borderColor: colors.separator,
    },
  });
}
