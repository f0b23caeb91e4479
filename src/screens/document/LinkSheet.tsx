import { z } from 'zod';
import { isAllowedLink } from '#content/links';
import { describeError } from '../../api/errors';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { useSingleFieldForm } from '../../components/useSingleFieldForm';

const BARE_HOST = /^[^\s/:@]+\.[^\s/:@]+(:\d+)?([/?#]|$)/;

function addScheme(address: string): string {
  if (z.regexes.email.test(address)) {
    return `mailto:${address}`;
  }
  return BARE_HOST.test(address) ? `https://${address}` : address;
}

const linkSchema = z
  .string()
  .trim()
  .overwrite(addScheme)
  .refine(isAllowedLink, 'Enter a web or e-mail address.');

interface LinkSheetProps {
  /** The address of the link that is being edited. */
  href: string | undefined;
  onSubmit(href: string): void;
  onClose(): void;
}

export function LinkSheet({ href, onSubmit, onClose }: LinkSheetProps) {
  const { control, submitForm } = useSingleFieldForm({
    schema: linkSchema,
    initialValue: href,
    onSubmit: async value => {
      onClose();
      onSubmit(value);
    },
    describeError,
  });
  return (
    <BottomSheet title={href ? 'Edit link' : 'Add a link'} onClose={onClose}>
      <FormTextField
        control={control}
        name="value"
        label="Web or e-mail address"
        placeholder="example.com"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Save link" onPress={submitForm} />
    </BottomSheet>
  );
}
