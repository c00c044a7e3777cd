import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { MealDraft } from '../../lib/entries/drafts/mealDraft';
import { addIngredients, isReadyForChips, suggestIngredients } from '../../lib/entries/ingredients';
import { MAX_TEXT_LENGTH } from '../../lib/text/fields';
import { AppText } from '../AppText';
import { Chip, ChipRow } from '../Chips';
import { Field } from '../fields/Field';
import { Input } from '../Input';

export function IngredientsField({ known }: { known: string[] }): ReactNode {
  const form = useFormContext<MealDraft>();
  const { field: listed } = useController<MealDraft, 'ingredients'>({ name: 'ingredients' });
  const { field: typed, fieldState } = useController<MealDraft, 'typedIngredient'>({
    name: 'typedIngredient',
  });
  const suggestions = suggestIngredients(known, listed.value, typed.value);

  function add(names: string): void {
    if (names.length > MAX_TEXT_LENGTH) return void form.trigger('typedIngredient');
    listed.onChange(addIngredients(listed.value, names));
    typed.onChange('');
  }

  function type(text: string): void {
    typed.onChange(text);
    if (isReadyForChips(text)) add(text);
  }

  return (
    <>
      <Field name="typedIngredient">
        <Input
          label="Ingredients"
          placeholder="Separate with commas"
          autoCapitalize="none"
          submitBehavior="submit"
          value={typed.value}
          hasError={fieldState.invalid}
          onChangeText={type}
          onSubmitEditing={() => add(typed.value)}
        />
      </Field>
      {listed.value.length + suggestions.length > 0 && (
        <ChipRow>
          {listed.value.map((name) => (
            <Chip
              key={name}
              filled
              label={name}
              icon="close"
              spokenLabel={`Remove ${name}`}
              onPress={() => listed.onChange(listed.value.filter((other) => other !== name))}
            />
          ))}
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              icon="add"
              spokenLabel={`Add ${name}`}
              onPress={() => add(name)}
            />
          ))}
        </ChipRow>
      )}
      {listed.value.length === 0 && (
        <AppText variant="quiet">
          Not sure what was in it? Leave this blank and it stays not recorded.
        </AppText>
      )}
    </>
  );
}
