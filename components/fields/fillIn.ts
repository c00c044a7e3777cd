import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Sets several fields at once, as an unsaved change. */
export function fillIn<Draft extends FieldValues, Checked>(
  form: UseFormReturn<Draft, unknown, Checked>,
  values: Partial<Draft>,
): void {
  form.reset(
    { ...form.getValues(), ...values },
    { keepDefaultValues: true, keepSubmitCount: true },
  );
}
