import { StyleSheet } from 'react-native';
import type { EditorCommand } from '../../../../editor/messages';
import type { MenuAction } from '../../../components/ContextMenu';
import { MenuPressable } from '../../../components/MenuPressable';
import { Text } from '../../../components/Text';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { radii, TAP_TARGET_SIZE } from '../../../theme/layout';
import { FloatingCard } from './FloatingCard';
import type { CommandProps } from './FormatKey';
import { KeyRow } from './KeyRow';

interface SelectionActionsProps extends CommandProps {
  onEditLink(): void;
  onOpenThread(threadId: string): void;
}

/** What applies to the comment, link, image or table at the caret; nothing in plain text. */
export function SelectionActions(props: SelectionActionsProps) {
  const actions = listActions(props, useOpenLink());
  if (actions.length === 0) {
    return null;
  }
  return (
    <FloatingCard role="toolbar" aria-label="Selection" style={styles.card}>
      <KeyRow>
        {actions.map(({ label, isDestructive, onPress }) => (
          <MenuPressable
            key={label}
            aria-label={label}
            style={styles.action}
            onPress={onPress}
          >
            <Text variant="label" color={isDestructive ? 'error' : 'text'}>
              {label}
            </Text>
          </MenuPressable>
        ))}
      </KeyRow>
    </FloatingCard>
  );
}

function listActions(
  {
    format: { threadId, href, isImageSelected, isInTable },
    onCommand,
    onEditLink,
    onOpenThread,
  }: SelectionActionsProps,
  openLink: (href: string) => void,
): MenuAction[] {
  const createAction = (
    label: string,
    command: EditorCommand,
    isDestructive = false,
  ) => ({ label, isDestructive, onPress: () => onCommand(command) });
  const actions: MenuAction[] = [];
  if (threadId) {
    actions.push({
      label: 'View comment',
      onPress: () => onOpenThread(threadId),
    });
  }
  if (href) {
    actions.push(
      { label: 'Open link', onPress: () => openLink(href) },
      { label: 'Edit link', onPress: onEditLink },
      createAction('Remove link', 'removeLink', true),
    );
  }
  if (isImageSelected) {
    actions.push(createAction('Delete image', 'deleteSelection', true));
  }
  if (isInTable) {
    actions.push(
      createAction('Add row', 'addRow'),
      createAction('Add column', 'addColumn'),
      createAction('Delete row', 'deleteRow', true),
      createAction('Delete column', 'deleteColumn', true),
      createAction('Delete table', 'deleteTable', true),
    );
  }
  return actions;
}

const styles = StyleSheet.create({
  card: { alignSelf: 'flex-start', maxWidth: '100%' },
  action: {
    minHeight: TAP_TARGET_SIZE,
    paddingHorizontal: 14,
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
});
