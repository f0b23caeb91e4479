import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { MAX_NAME_LENGTH } from '#content/limits';
import { nameSchema } from '#content/text';
import { useCreateAgent } from '../../api/agents';
import { describeError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { ACCESS_LABELS, describeExposure } from './agentLabels';
import { FolderChecklist } from './FolderChecklist';

const formSchema = z
  .object({
    name: nameSchema,
    access: z.enum(['read', 'write']),
    scope: z.enum(['workspace', 'folders']),
    folderIds: z.array(z.string()),
  })
  .refine(
    ({ scope, folderIds }) => scope === 'workspace' || folderIds.length > 0,
    { path: ['folderIds'], message: 'Choose at least one folder.' },
  );

export function AddAgentSheet({
  onCreated,
  onClose,
}: {
  onCreated(result: Schemas['CreatedAgent']): void;
  onClose(): void;
}) {
  const createAgent = useCreateAgent(result => {
    onCreated(result);
    onClose();
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: '',
      access: 'read',
      scope: 'folders',
      folderIds: [],
    },
  });
  const { field: access } = useController({ control, name: 'access' });
  const { field: scope } = useController({ control, name: 'scope' });
  const {
    field: folderIds,
    fieldState: { error: folderError },
  } = useController({ control, name: 'folderIds' });
  const submitForm = handleSubmit(values =>
    createAgent.mutate({
      ...values,
      folderIds: values.scope === 'folders' ? values.folderIds : [],
    }),
  );
  return (
    <BottomSheet title="Add agent" onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        lengthLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <LabelledSegments
        label="What it can do"
        options={[
          { value: 'read', label: ACCESS_LABELS.read },
          { value: 'write', label: ACCESS_LABELS.write },
        ]}
        value={access.value}
        onChange={access.onChange}
      />
      <LabelledSegments
        label="Where it can work"
        options={[
          { value: 'workspace', label: 'Whole workspace' },
          { value: 'folders', label: 'Chosen folders' },
        ]}
        value={scope.value}
        onChange={scope.onChange}
      />
      {scope.value === 'folders' && (
        <FolderChecklist
          folderIds={folderIds.value}
          onChange={folderIds.onChange}
        />
      )}
      {scope.value === 'folders' && folderError?.message && (
        <Notice tone="error" message={folderError.message} />
      )}
      <Text variant="caption" color="textMetadata" style={styles.label}>
        {describeExposure({ scope: scope.value, access: access.value })}
      </Text>
      {createAgent.error && (
        <Notice tone="error" message={describeError(createAgent.error)} />
      )}
      <Button
        label="Create token"
        isPending={createAgent.isPending}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}

function LabelledSegments(props: ComponentProps<typeof SegmentedControl>) {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSubtle" style={styles.label}>
        {props.label}
      </Text>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  label: { paddingHorizontal: 4 },
});
