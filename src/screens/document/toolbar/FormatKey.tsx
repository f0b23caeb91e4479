import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EditorCommand, FormatState } from '../../../../editor/messages';
import { ScalePressable } from '../../../components/ScalePressable';
import { radii, TAP_TARGET_SIZE } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';

export interface CommandProps {
  format: FormatState;
  onCommand(command: EditorCommand): void;
}

interface FormatKeyProps {
  label: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
  children: ReactNode;
}

export function FormatKey({
  label,
  isSelected = false,
  isDisabled = false,
  onPress,
  children,
}: FormatKeyProps) {
  const styles = useStyles(createStyles);
  return (
    <ScalePressable
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.key,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </ScalePressable>
  );
}

interface CommandKeyProps
  extends CommandProps, Pick<FormatKeyProps, 'label' | 'children'> {
  command: EditorCommand;
}

export function CommandKey({
  command,
  format,
  onCommand,
  ...props
}: CommandKeyProps) {
  return (
    <FormatKey
      isSelected={format.activeCommands.includes(command)}
      isDisabled={format.disabledCommands.includes(command)}
      onPress={() => onCommand(command)}
      {...props}
    />
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    key: {
      width: TAP_TARGET_SIZE,
      height: TAP_TARGET_SIZE,
      borderRadius: radii.capsule,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selected: { backgroundColor: colors.selectedFill },
    disabled: { opacity: 0.35 },
  });
}
