import { Icon } from '../../../components/Icon';
import { FloatingCard } from './FloatingCard';
import { CommandKey, type CommandProps, FormatKey } from './FormatKey';
import { PathGlyph, TextGlyph } from './glyphs';
import { KeyRow } from './KeyRow';

export type ToolbarPanel = 'insert' | 'style';

interface FormatToolbarProps extends CommandProps {
  openPanel: ToolbarPanel | undefined;
  isMentioning: boolean;
  onTogglePanel(panel: ToolbarPanel): void;
  onComment(): void;
}

export function FormatToolbar({
  openPanel,
  isMentioning,
  onTogglePanel,
  onComment,
  ...props
}: FormatToolbarProps) {
  return (
    <FloatingCard role="toolbar" aria-label="Format">
      <KeyRow>
        <FormatKey
          label="Insert"
          isSelected={openPanel === 'insert'}
          onPress={() => onTogglePanel('insert')}
        >
          <Icon name="add" size={24} />
        </FormatKey>
        <FormatKey
          label="Text style"
          isSelected={openPanel === 'style'}
          onPress={() => onTogglePanel('style')}
        >
          <TextGlyph text="Aa" />
        </FormatKey>
        <CommandKey {...props} command="bold" label="Bold">
          <TextGlyph text="B" isBold />
        </CommandKey>
        <CommandKey {...props} command="italic" label="Italic">
          <PathGlyph name="italic" />
        </CommandKey>
        <CommandKey {...props} command="taskList" label="Checklist">
          <Icon name="checkbox-outline" />
        </CommandKey>
        <FormatKey
          label="Mention"
          isSelected={isMentioning}
          isDisabled={props.format.disabledCommands.includes('startMention')}
          onPress={() =>
            props.onCommand(isMentioning ? 'focus' : 'startMention')
          }
        >
          <Icon name="at" />
        </FormatKey>
        <FormatKey label="Add comment" onPress={onComment}>
          <Icon name="chatbox-ellipses-outline" />
        </FormatKey>
        <CommandKey {...props} command="undo" label="Undo">
          <Icon name="arrow-undo-outline" />
        </CommandKey>
        <CommandKey {...props} command="redo" label="Redo">
          <Icon name="arrow-redo-outline" />
        </CommandKey>
      </KeyRow>
    </FloatingCard>
  );
}
