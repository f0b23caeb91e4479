import { createTextSchema } from '#content/text';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { useSingleFieldForm } from './useSingleFieldForm';

interface TextPromptSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  lengthLimit: number;
  initialValue?: string;
  /** The sheet closes when this resolves; a rejection is shown at the field. */
  onSubmit(value: string): Promise<unknown>;
  describeError(error: unknown): string;
  onClose(): void;
}

/** Asks for a name or a title. */
export function TextPromptSheet({
  title,
  label,
  submitLabel,
  lengthLimit,
  initialValue,
  onSubmit,
  describeError,
  onClose,
}: TextPromptSheetProps) {
  const { control, submitForm, isSubmitting } = useSingleFieldForm({
    schema: createTextSchema(lengthLimit),
    initialValue,
    onSubmit: value => onSubmit(value).then(onClose),
    describeError,
  });
  return (
    <BottomSheet title={title} onClose={onClose}>
      <FormTextField
        control={control}
        name="value"
        label={label}
        lengthLimit={lengthLimit}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={submitLabel}
        isPending={isSubmitting}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}
