import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useGoBack } from '../../hooks/useGoBack';
import type { MenuAction } from '../../components/ContextMenu';
import type { CommentAnchor, ItemEditorProps } from './itemEditor';
import { ItemPresence } from './ItemPresence';
import { SaveStatusLabel } from './SaveStatusLabel';

interface ItemFrameProps extends ItemEditorProps {
  /** While true, the header offers Done. */
  isEditing: boolean;
  onDone(): void;
  /** The current selection, for a new comment thread. */
  getCommentAnchor?(): CommentAnchor | undefined;
  /** The editor's own entries in the item menu. */
  menuActions?: MenuAction[];
  /** The editor's own header buttons. */
  headerActions?: ReactNode;
  /** Shows the title in the header; a document has it in its page instead. */
  hasHeaderTitle?: boolean;
  /** Replaces the save status under the title, such as the name of a sheet's tab. */
  subtitle?: { label: string; onPress(): void };
  children: ReactNode;
}

/** What the three editors share around their content. */
export function ItemFrame({
  replica,
  isEditing,
  onDone,
  children,
}: ItemFrameProps) {
  const goBack = useGoBack();
  const actions = (
    <>
      <ItemPresence replica={replica} />
      {isEditing && <Button label="Done" isSmall onPress={onDone} />}
    </>
  );
  const header = (
    <ScreenHeader onBack={goBack} actions={actions}>
      <SaveStatusLabel replica={replica} />
    </ScreenHeader>
  );
  return (
    <Screen background="surfaceEditor" isFullWidth header={header}>
      {children}
    </Screen>
  );
}
