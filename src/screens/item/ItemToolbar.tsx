import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonGroup } from '../../components/ButtonGroup';
import { IconButton } from '../../components/IconButton';
import { MaxFontScaleContext } from '../../components/Text';
import { useBottomInset } from '../../components/useBottomInset';
import { useResponsiveLayout } from '../../components/useResponsiveLayout';
import type { ColorName } from '../../theme/colors';
import { gutters, MAX_FORM_WIDTH } from '../../theme/layout';
import { MAX_HEADER_FONT_SCALE } from '../../theme/typography';
import type { PanelContent } from './useItemPanel';
import { BottomFade } from '../../components/BottomFade';

const TOOLBAR_HEIGHT = 52;
const TOOLBAR_GAP = 8;

export interface ItemToolbarProps {
  openPanelKind: PanelContent['kind'] | undefined;
  openThreadCount: number;
  onComment(): void;
  onMention(): void;
  onHistory(): void;
  onShare(): void;
  onChat(): void;
}

/** The bottom padding that lets an editor's content scroll clear of the floating toolbar. */
export function useItemToolbarClearance(): number {
  const bottomInset = useBottomInset();
  return useResponsiveLayout().hasSidebar
    ? bottomInset
    : bottomInset + TOOLBAR_HEIGHT + TOOLBAR_GAP;
}

function ToolbarButtons({
  openPanelKind,
  openThreadCount,
  onComment,
  onMention,
  onHistory,
  onShare,
}: ItemToolbarProps) {
  return (
    <>
      <IconButton
        variant="plain"
        icon="chatbox-ellipses-outline"
        label={
          openThreadCount > 0 ? `Comments, ${openThreadCount} open` : 'Comments'
        }
        badgeCount={openThreadCount}
        isSelected={openPanelKind === 'comments'}
        onPress={onComment}
      />
      <IconButton
        variant="plain"
        icon="at"
        label="Mention"
        onPress={onMention}
      />
      <IconButton
        variant="plain"
        icon="time-outline"
        label="Version history"
        onPress={onHistory}
      />
      <IconButton
        variant="plain"
        icon="share-outline"
        label="Share"
        onPress={onShare}
      />
    </>
  );
}

export function HeaderItemToolbar(props: ItemToolbarProps) {
  return (
    <ButtonGroup>
      <ToolbarButtons {...props} />
      <IconButton
        variant="plain"
        icon="chatbubbles-outline"
        label="Chat"
        isSelected={props.openPanelKind === 'chat'}
        onPress={props.onChat}
      />
    </ButtonGroup>
  );
}

export function ItemToolbar(props: ItemToolbarProps) {
  return (
    <View style={styles.row}>
      <ButtonGroup style={styles.group}>
        <ToolbarButtons {...props} />
      </ButtonGroup>
      <Button
        label="Chat"
        icon="chatbubbles"
        style={styles.chatButton}
        onPress={props.onChat}
      />
    </View>
  );
}

/** Floats its children over the bottom of the item. Their text scales like a header's, because they cover the content. */
export function ToolbarOverlay({
  background,
  children,
}: {
  background: ColorName;
  children: ReactNode;
}) {
  const bottom = useBottomInset();
  const { hasSidebar } = useResponsiveLayout();
  return (
    <>
      {!hasSidebar && <BottomFade color={background} />}
      <View style={[styles.overlay, { bottom }]}>
        <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
          {children}
        </MaxFontScaleContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    paddingHorizontal: gutters.list,
    gap: TOOLBAR_GAP,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: TOOLBAR_GAP },
  group: { flex: 1, minHeight: TOOLBAR_HEIGHT, justifyContent: 'space-around' },
  chatButton: { minWidth: 108, paddingHorizontal: 16 },
});
