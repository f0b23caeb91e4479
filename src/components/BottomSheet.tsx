import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, gutters, MAX_FORM_WIDTH, radii } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { ModalDialog, useModal } from './ModalStack';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { Text } from './Text';
import { CanFocusContext } from './TextField';
import { hideToast } from './Toast';
import { useBottomInset } from './useBottomInset';
import { useResponsiveLayout } from './useResponsiveLayout';

const DIALOG_BOTTOM_INSET = 96;

interface BottomSheetProps extends SheetHeaderProps {
  /** Shown under the title of a sheet that fits its children. */
  message?: string;
  /** A fixed height such as `'92%'`, for children that scroll themselves. By default the sheet fits its children. */
  height?: string;
  /** The children have a drag gesture of their own, so only the handle moves the sheet. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/** A modal sheet, or a dialog in a wide window. Open while it is mounted. */
export function BottomSheet(props: BottomSheetProps) {
  const { isWide } = useResponsiveLayout();
  // The library does not follow a change of `bottomInset`, so the sheet reopens when the layout changes.
  return <ModalSheet key={String(isWide)} isDialog={isWide} {...props} />;
}

function ModalSheet({
  isDialog,
  message,
  height,
  isContentDraggable,
  children,
  ...headerProps
}: BottomSheetProps & { isDialog: boolean }) {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const [isOpened, setIsOpened] = useState(false);
  const modal = useModal(headerProps.title, headerProps.onClose);
  useEffect(() => {
    isMountedRef.current = true;
    // A toast or the keyboard would cover the sheet's buttons.
    Keyboard.dismiss();
    hideToast();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An unmounted sheet reports its dismissal after the animation, when another may be open.
      onDismiss={() => isMountedRef.current && headerProps.onClose()}
      onChange={index => setIsOpened(index >= 0)}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableContentPanningGesture={!isContentDraggable}
      enableDynamicSizing={!height}
      snapPoints={height ? [height] : undefined}
      topInset={insets.top + 8}
      detached={isDialog}
      bottomInset={isDialog ? DIALOG_BOTTOM_INSET : 0}
      style={isDialog && { marginHorizontal: (width - MAX_FORM_WIDTH) / 2 }}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <CanFocusContext value={isOpened}>
        {height ? (
          <ModalDialog
            {...modal}
            style={[
              styles.fixedContent,
              isDialog && [styles.dialogContent, styles.clipped],
            ]}
          >
            <SheetHeader {...headerProps} />
            {children}
          </ModalDialog>
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            style={isDialog && styles.dialogContent}
          >
            <ModalDialog {...modal}>
              <SheetHeader {...headerProps} />
              <View style={[styles.content, { paddingBottom }]}>
                {message && (
                  <Text color="textMetadata" style={styles.message}>
                    {message}
                  </Text>
                )}
                {children}
              </View>
            </ModalDialog>
          </BottomSheetScrollView>
        )}
      </CanFocusContext>
    </BottomSheetModal>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  const styles = useStyles(createStyles);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      // A screen reader has the Close button.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      style={[style, styles.backdrop]}
    />
  );
}

export function SheetBackground() {
  const styles = useStyles(createStyles);
  const { isWide } = useResponsiveLayout();
  return (
    <View style={[styles.background, isWide && styles.dialogBackground]} />
  );
}

export function SheetHandle() {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    backdrop: { backgroundColor: colors.scrim },
    background: {
      ...StyleSheet.absoluteFill,
      pointerEvents: 'none',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderCurve: 'continuous',
      backgroundColor: colors.background,
      ...shadows.sheet,
    },
    dialogBackground: { borderRadius: radii.sheet },
    dialogContent: {
      borderBottomLeftRadius: radii.sheet,
      borderBottomRightRadius: radii.sheet,
    },
    clipped: { overflow: 'hidden' },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: 8,
      borderRadius: 2,
      opacity: 0.5,
      backgroundColor: colors.controlBorder,
    },
    message: { paddingHorizontal: 4, paddingBottom: 8 },
    fixedContent: { flex: 1 },
    content: { paddingHorizontal: gutters.list, gap: CARD_GAP },
  });
}
