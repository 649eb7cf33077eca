import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';

import {RequestError} from '@api/requestError';
import {describeError} from '@i18n/describeError';

/** Shows each of the server's field errors beside its field, and any other failure for the form. */
function showSubmitError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(error instanceof RequestError ? error.fields : {}).filter(
    ([name]) => form.getValues(name as Path<Input>) !== undefined,
  );
  for (const [name, message] of fieldErrors) {
    form.setError(name as Path<Input>, {message}, {shouldFocus: true});
  }
  if (fieldErrors.length === 0) {
    form.setError('root', {message: describeError(error)});
  }
}

/** A form that `schema` validates. A failed submission keeps every typed value. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(options: {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
}) {
  const {schema, defaultValues, onSubmit} = options;
  const form = useForm<Input, unknown, Output>({resolver: zodResolver(schema), defaultValues});
  const {isSubmitting, isDirty, errors} = form.formState;
  const handleSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      showSubmitError(form, error);
    }
  });

  return {
    form,
    control: form.control,
    isDirty,
    isSubmitting,
    formError: errors.root?.message,
    hasFieldErrors: Object.keys(errors).some(name => name !== 'root'),
    submit: () => {
      if (!isSubmitting) {
        void handleSubmit();
      }
    },
  };
}
