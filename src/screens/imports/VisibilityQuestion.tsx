import { View } from 'react-native';
import type { ImportVisibility } from '../../api/imports';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { useCurrentWorkspace } from '../../hooks/useCurrentWorkspace';
import { importStyles } from './importStyles';

const QUESTION = 'Who can see what you import?';

interface VisibilityQuestionProps {
  /** Undefined until the user answers. */
  visibility: ImportVisibility | undefined;
  /** Says what stays restricted with either answer. */
  privacyNote: string;
  onChange(visibility: ImportVisibility): void;
}

export function VisibilityQuestion({
  visibility,
  privacyNote,
  onChange,
}: VisibilityQuestionProps) {
  const workspaceName = useCurrentWorkspace()?.name ?? 'this workspace';
  return (
    <View>
      <SectionHeader title={QUESTION} />
      <Card role="radiogroup" aria-label={QUESTION}>
        <ChoiceRow
          role="radio"
          title={`Everyone in ${workspaceName}`}
          subtitle="Your folders come along"
          leading={<IconTile icon="people-outline" />}
          isChecked={visibility === 'workspace'}
          onPress={() => onChange('workspace')}
        />
        <ChoiceRow
          role="radio"
          title="Only me"
          subtitle="In one folder, “Imported”"
          leading={<IconTile icon="lock-closed-outline" />}
          isChecked={visibility === 'restricted'}
          onPress={() => onChange('restricted')}
        />
      </Card>
      <Text
        variant="secondary"
        color="textMetadata"
        style={importStyles.footnote}
      >
        {privacyNote} You can change this for any item later.
      </Text>
    </View>
  );
}
