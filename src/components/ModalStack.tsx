import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useAnnouncement } from './useAnnouncement';
import { useDismissHandler } from './useDismissHandler';

/** The ids of the open sheets and menus, topmost last. */
const ModalIdsContext = createContext<string[]>([]);
const SetModalIdsContext = createContext<Dispatch<
  SetStateAction<string[]>
> | null>(null);

export function ModalStackProvider({ children }: { children: ReactNode }) {
  const [modalIds, setModalIds] = useState<string[]>([]);
  return (
    <SetModalIdsContext value={setModalIds}>
      <ModalIdsContext value={modalIds}>{children}</ModalIdsContext>
    </SetModalIdsContext>
  );
}

/** Keeps a modal on the stack while the caller is mounted, and returns the props of its ModalDialog. */
export function useModal(label: string, onClose: () => void) {
  const modalId = useId();
  const setModalIds = useContext(SetModalIdsContext);
  useEffect(() => {
    setModalIds?.(ids => [...ids, modalId]);
    return () => setModalIds?.(ids => ids.filter(id => id !== modalId));
  }, [modalId, setModalIds]);
  useDismissHandler(onClose);
  useAnnouncement(label);
  return { modalId, label, onClose };
}

/** False while the content of a closed modal animates out. */
export function useIsModalOpen(modalId: string): boolean {
  return useContext(ModalIdsContext).includes(modalId);
}

/**
 * Whether a phone's screen reader must skip the modal with `modalId`, or the screens if it is undefined.
 * A browser needs only `aria-modal`, which Android lacks and iOS applies to sibling views alone.
 */
function useIsCovered(modalId?: string): boolean {
  const topmostId = useContext(ModalIdsContext).at(-1);
  return Platform.OS !== 'web' && topmostId !== modalId;
}

/** Wraps the screens that modals cover. */
export function ModalBackground({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden={useIsCovered()} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

type ModalDialogProps = ReturnType<typeof useModal> &
  Pick<ViewProps, 'style' | 'children'>;

/** Confines the screen reader and the keyboard focus to its children. */
export function ModalDialog({
  modalId,
  label,
  onClose,
  ...props
}: ModalDialogProps) {
  const { trapFocus } = useServices();
  const isOpen = useIsModalOpen(modalId);
  const [view, setView] = useState<View | null>(null);
  useEffect(
    () => (isOpen && view ? trapFocus?.(view) : undefined),
    [isOpen, view, trapFocus],
  );
  return (
    <View
      ref={setView}
      collapsable={false}
      role="dialog"
      aria-label={label}
      aria-modal={isOpen}
      aria-hidden={useIsCovered(modalId)}
      onAccessibilityEscape={onClose}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
