import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form whose fields hold `Input`, as typed, and whose valid values are `Output`. */
export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** What an entity's form hook gives to `FormScreen`. */
export interface FormController<Schema extends z.ZodType<unknown, FieldValues>> {
  form: SchemaForm<z.input<Schema>, z.output<Schema>>;
  saveValues: (values: z.output<Schema>) => Promise<void>;
}

/** `initialValues` is read on the first render only. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  initialValues: NoInfer<Input & DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
  });
}
