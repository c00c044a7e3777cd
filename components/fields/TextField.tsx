import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { Field } from './Field';

/** It has no `maxLength`, which would silently cut a paste. The schema refuses text that is too long. */
export function TextField({ name, ...input }: InputProps & { name: string }): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <Field name={name}>
      <Input
        value={field.value}
        onChangeText={field.onChange}
        hasError={fieldState.invalid}
        {...input}
      />
    </Field>
  );
}
