import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useThreads } from '../../api/comments';
import { Button } from '../../components/Button';
import { ButtonGroup } from '../../components/ButtonGroup';
import type { MenuAction } from '../../components/ContextMenu';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useResponsiveLayout } from '../../components/useResponsiveLayout';
import { useGoBack } from '../../hooks/useGoBack';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { SideChat } from '../chat/SideChat';
import { CommentsPanel } from '../comments/CommentsPanel';
import { FavoriteButton } from '../home/FavoriteButton';
import { useItemActions } from '../home/useItemActions';
import type { CommentAnchor, ItemEditorProps } from './itemEditor';
import { type HeaderSubtitle, ItemHeaderTitle } from './ItemHeaderTitle';
import { ItemPresence } from './ItemPresence';
import {
  HeaderItemToolbar,
  ItemToolbar,
  type ItemToolbarProps,
  ToolbarOverlay,
} from './ItemToolbar';
import { SaveStatusLabel } from './SaveStatusLabel';
import type { ItemPanelState } from './useItemPanel';
import { COLLAPSED_HEIGHT_RATIO } from './usePanelHeight';

interface ItemFrameProps extends ItemEditorProps {
  /** The result of the editor's `useItemPanel` call. */
  panel: ItemPanelState;
  /** While true, the header offers Done and the floating toolbar is hidden. */
  isEditing?: boolean;
  onDone?(): void;
  background?: ColorName;
  /** The current selection, for a new comment thread. */
  getCommentAnchor?(): CommentAnchor | undefined;
  /** The toolbar's @ button. Without it, the button starts a comment. */
  onMention?(): void;
  /** The editor's own entries in the item menu. */
  menuActions?: MenuAction[];
  /** The editor's own header buttons. */
  headerActions?: ReactNode;
  /** Shows the title in the header; a document has it in its page instead. */
  hasHeaderTitle?: boolean;
  /** The top of the children does not scroll, such as a grid's column headers. */
  hasFixedTop?: boolean;
  /** Replaces "Saved" under the title, such as the name of a sheet's tab. */
  subtitle?: HeaderSubtitle;
  /** Floats above the toolbar, such as a sheet's summary bar. */
  toolbarAccessory?: ReactNode;
  children: ReactNode;
}

/** What the three editors share around their content. It keeps its children above the keyboard. */
export function ItemFrame({
  item,
  replica,
  panel,
  isEditing,
  onDone,
  background = 'surfaceEditor',
  getCommentAnchor,
  onMention,
  menuActions,
  headerActions,
  hasHeaderTitle,
  hasFixedTop,
  subtitle,
  toolbarAccessory,
  children,
}: ItemFrameProps) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const itemActions = useItemActions(item, {
    extraActions: menuActions,
    onTrashed: goBack,
  });
  const { data: threads = [] } = useThreads(item.id);
  const { isWide, hasSidebar: isToolbarInHeader } = useResponsiveLayout();
  const { height: windowHeight } = useWindowDimensions();
  const openPanelKind = panel.content?.kind;
  const isSheetVisible = Boolean(panel.content) && !isWide && !isEditing;

  const finishEditing = useEffectEvent(
    () => isEditing && !isWide && onDone?.(),
  );
  useEffect(() => {
    if (panel.content) {
      finishEditing();
    }
  }, [panel.content]);

  function openComments() {
    const anchor = getCommentAnchor?.();
    return anchor ? panel.startThread(anchor) : panel.openComments();
  }

  const toolbarProps: ItemToolbarProps = {
    openPanelKind,
    openThreadCount: threads.filter(thread => !thread.resolved).length,
    onComment: openComments,
    onMention: onMention ?? openComments,
    onHistory: () => navigation.navigate('History', { itemId: item.id }),
    onShare: itemActions.openShare,
    onChat: openPanelKind === 'chat' ? panel.closePanel : panel.openChat,
  };
  const hasDoneButton = isEditing && !isToolbarInHeader;
  // A title leaves a phone's header room for one capsule.
  const isCompact = hasHeaderTitle && !isWide;
  const actions = (
    <>
      {!isCompact && <ItemPresence replica={replica} />}
      {headerActions}
      {isToolbarInHeader && <HeaderItemToolbar {...toolbarProps} />}
      {hasDoneButton ? (
        <Button label="Done" isSmall onPress={() => onDone?.()} />
      ) : (
        <ButtonGroup>
          {isCompact ? (
            <ItemPresence replica={replica} isGrouped />
          ) : (
            <FavoriteButton item={item} />
          )}
          <MenuButton
            label="More"
            variant="plain"
            actions={itemActions.actions}
          />
        </ButtonGroup>
      )}
    </>
  );
  const header = (
    <ScreenHeader onBack={goBack} actions={actions}>
      {hasHeaderTitle ? (
        <ItemHeaderTitle
          item={item}
          replica={replica}
          subtitle={subtitle}
          onRename={itemActions.openRename}
        />
      ) : (
        <SaveStatusLabel replica={replica} />
      )}
    </ScreenHeader>
  );
  // The content ends under the sheet's rounded corners, so that an anchor can scroll into view above it.
  const marginBottom = isSheetVisible
    ? windowHeight * COLLAPSED_HEIGHT_RATIO - radii.sheet
    : 0;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.columns}>
        <Screen
          background={background}
          isFullWidth
          hasFixedTop={hasFixedTop}
          header={header}
        >
          <View style={[styles.fill, { marginBottom }]}>{children}</View>
          {!isEditing && !isSheetVisible && (
            <ToolbarOverlay background={background}>
              {toolbarAccessory}
              {!isToolbarInHeader && <ItemToolbar {...toolbarProps} />}
            </ToolbarOverlay>
          )}
        </Screen>
        {panel.content && (
          <View
            style={!isWide && [styles.sheetLayer, isEditing && styles.hidden]}
          >
            {panel.content.kind === 'chat' ? (
              <SideChat item={item} onClose={panel.closePanel} />
            ) : (
              <CommentsPanel item={item} replica={replica} panel={panel} />
            )}
          </View>
        )}
      </View>
      {itemActions.sheets}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheetLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  // Hidden instead of unmounted, which would discard a half-written message.
  hidden: { display: 'none' },
  columns: { flex: 1, flexDirection: 'row' },
});
