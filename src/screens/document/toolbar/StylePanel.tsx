import { Icon } from '../../../components/Icon';
import { FloatingCard } from './FloatingCard';
import { CommandKey, type CommandProps, FormatKey } from './FormatKey';
import { PathGlyph, TextGlyph } from './glyphs';
import { KeyRow } from './KeyRow';

export function StylePanel({
  onLink,
  ...props
}: CommandProps & { onLink(): void }) {
  return (
    <FloatingCard role="toolbar" aria-label="Text styles">
      <KeyRow>
        <CommandKey {...props} command="paragraph" label="Body text">
          <TextGlyph text="¶" />
        </CommandKey>
        <CommandKey {...props} command="heading1" label="Large heading">
          <TextGlyph text="H1" />
        </CommandKey>
        <CommandKey {...props} command="heading2" label="Medium heading">
          <TextGlyph text="H2" />
        </CommandKey>
        <CommandKey {...props} command="heading3" label="Small heading">
          <TextGlyph text="H3" />
        </CommandKey>
        <CommandKey {...props} command="bulletList" label="Bulleted list">
          <Icon name="list" />
        </CommandKey>
        <CommandKey {...props} command="orderedList" label="Numbered list">
          <PathGlyph name="orderedList" />
        </CommandKey>
        <CommandKey {...props} command="blockquote" label="Quote">
          <PathGlyph name="blockquote" />
        </CommandKey>
      </KeyRow>
      <KeyRow>
        <CommandKey {...props} command="underline" label="Underline">
          <PathGlyph name="underline" />
        </CommandKey>
        <CommandKey {...props} command="strike" label="Strikethrough">
          <PathGlyph name="strike" />
        </CommandKey>
        <CommandKey {...props} command="code" label="Code">
          <Icon name="code-slash" />
        </CommandKey>
        <CommandKey {...props} command="codeBlock" label="Code block">
          <Icon name="terminal-outline" />
        </CommandKey>
        <FormatKey
          label="Link"
          isSelected={props.format.href !== undefined}
          onPress={onLink}
        >
          <Icon name="link" />
        </FormatKey>
        <CommandKey {...props} command="outdent" label="Outdent">
          <PathGlyph name="outdent" />
        </CommandKey>
        <CommandKey {...props} command="indent" label="Indent">
          <PathGlyph name="indent" />
        </CommandKey>
      </KeyRow>
    </FloatingCard>
  );
}
