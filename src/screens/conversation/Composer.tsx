import { type ReactNode, useRef, useState } from 'react';
import {
  Platform,
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
  View,
} from 'react-native';
import { MAX_MESSAGE_LENGTH } from '#content/limits';
import { countCodePoints } from '#content/text';
import type { Participant } from '../../api/types';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ScalePressable } from '../../components/ScalePressable';
import { useServices } from '../../services/ServicesContext';
import { useSuppressConnectionProblem } from '../../session/connectionHooks';
import { gutters, radii, TAP_TARGET_SIZE } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { ComposerInput } from './ComposerInput';
import { MentionPicker, useMentionCandidates } from './MentionPicker';
import { useComposerText } from './useComposerText';

const ARROW_KEY_OFFSETS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

export interface ComposerProps {
  /** Also the input's accessibility label. */
  placeholder: string;
  /** A draft, or the text to edit. Change `key` to replace it. */
  initialBody?: string;
  submitLabel?: string;
  autoFocus?: boolean;
  /** Allows an empty body. */
  hasAttachment?: boolean;
  /** Replaces the "@" button. */
  leading?: ReactNode;
  /** Shown above the input, inside the capsule. */
  banner?: ReactNode;
  onChangeBody?(body: string): void;
  /** Resolves with whether the body was accepted; the text stays otherwise. */
  onSubmit(body: string): Promise<boolean>;
}

export function Composer({
  placeholder,
  initialBody = '',
  submitLabel = 'Send',
  autoFocus,
  hasAttachment,
  leading,
  banner,
  onChangeBody,
  onSubmit,
}: ComposerProps) {
  const styles = useStyles(createStyles);
  const { triggerHaptic } = useServices();
  useSuppressConnectionProblem();
  const inputRef = useRef<TextInput>(null);
  const composerText = useComposerText(initialBody, onChangeBody);
  const candidates = useMentionCandidates(composerText.mentionQuery);
  const [activeIndex, setActiveIndex] = useState(0);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const body = composerText.body.trim();
  const isTooLong = countCodePoints(body) > MAX_MESSAGE_LENGTH;
  const canSubmit =
    (body !== '' || hasAttachment) && !isTooLong && !isSubmitting;

  async function submitBody() {
    if (!canSubmit) {
      return;
    }
    triggerHaptic('impactLight');
    setIsSubmitting(true);
    if (await onSubmit(body)) {
      composerText.clearText();
    }
    setIsSubmitting(false);
  }

  function selectCandidate(candidate: Participant) {
    composerText.insertMention(candidate);
    inputRef.current?.focus();
  }

  function handleBrowserKey(event: TextInputKeyPressEvent) {
    const {
      key,
      shiftKey,
      isComposing,
    }: { key: string; shiftKey?: boolean; isComposing?: boolean } =
      event.nativeEvent;
    const activeCandidate = candidates[activeIndex];
    if (isComposing || shiftKey) {
      return;
    }
    if (activeCandidate && key in ARROW_KEY_OFFSETS) {
      setActiveIndex(
        (activeIndex + ARROW_KEY_OFFSETS[key] + candidates.length) %
          candidates.length,
      );
    } else if (activeCandidate && (key === 'Enter' || key === 'Tab')) {
      selectCandidate(activeCandidate);
    } else if (key === 'Enter') {
      submitBody();
    } else {
      return;
    }
    event.preventDefault();
  }

  return (
    <View style={styles.composer}>
      <MentionPicker
        candidates={candidates}
        activeIndex={activeIndex}
        onSelect={selectCandidate}
      />
      {isTooLong && (
        <Notice
          tone="error"
          message={`Messages can be up to ${MAX_MESSAGE_LENGTH.toLocaleString('en-US')} characters.`}
        />
      )}
      <View style={styles.capsule}>
        {banner}
        <View style={styles.inputRow}>
          {leading ?? (
            <IconButton
              icon="at"
              label="Mention someone"
              variant="plain"
              onPress={() => {
                composerText.startMention();
                inputRef.current?.focus();
              }}
            />
          )}
          <ComposerInput
            ref={inputRef}
            placeholder={placeholder}
            autoFocus={autoFocus}
            value={composerText.text}
            onChangeText={text => {
              setActiveIndex(0);
              composerText.changeText(text);
            }}
            onSelectionChange={event =>
              composerText.setCaretIndex(event.nativeEvent.selection.end)
            }
            onKeyPress={Platform.OS === 'web' ? handleBrowserKey : undefined}
          />
          <ScalePressable
            aria-label={submitLabel}
            disabled={!canSubmit}
            onPress={submitBody}
            style={styles.submitTarget}
          >
            <View
              style={[
                styles.submitCircle,
                canSubmit && styles.enabledSubmitCircle,
              ]}
            >
              <Icon
                name="arrow-up"
                color={canSubmit ? 'textOnAction' : 'textMetadata'}
              />
            </View>
          </ScalePressable>
        </View>
      </View>
    </View>
  );
}

function createStyles({ colors, shadows }: Theme) {
  const circle = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  } as const;
  return StyleSheet.create({
    composer: { paddingHorizontal: gutters.list, paddingVertical: 4, gap: 8 },
    capsule: {
      borderRadius: radii.menu,
      borderCurve: 'continuous',
      backgroundColor: colors.surfaceElevated,
      ...shadows.floating,
    },
    inputRow: { padding: 2, flexDirection: 'row', alignItems: 'flex-end' },
    submitTarget: {
      ...circle,
      width: TAP_TARGET_SIZE,
      height: TAP_TARGET_SIZE,
    },
    submitCircle: {
      ...circle,
      width: 40,
      height: 40,
      backgroundColor: colors.controlFill,
    },
    enabledSubmitCircle: { backgroundColor: colors.actionBackground },
  });
}
