import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

interface SingleFieldFormOptions {
  schema: z.ZodString;
  initialValue?: string;
  onSubmit(value: string): Promise<unknown>;
  describeError(error: unknown): string;
}

/** A form with one field, named `value`, that shows both validation and request errors. */
export function useSingleFieldForm({
  schema,
  initialValue = '',
  onSubmit,
  describeError,
}: SingleFieldFormOptions) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const validateAndSubmit = handleSubmit(({ value }) =>
    onSubmit(value).catch(error =>
      setError('value', { message: describeError(error) }),
    ),
  );
  const { isSubmitting } = formState;
  return {
    control,
    isSubmitting,
    submitForm: () => (isSubmitting ? undefined : validateAndSubmit()),
  };
}
