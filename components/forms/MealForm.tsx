import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { TYPE_LOOKS } from '../../constants/looks';
import { mealDraft, mealSchema } from '../../lib/entries/drafts/mealDraft';
import { entryTitle } from '../../lib/entries/entryWords';
import { knownIngredients } from '../../lib/entries/recentEntries';
import { TextField } from '../fields/TextField';
import { Section } from '../Section';
import { EntryForm, type EntryFormProps } from './EntryForm';
import { fillIn } from '../fields/fillIn';
import { IngredientsField } from './IngredientsField';
import { PhotoSection } from './PhotoSection';
import { RepeatChips } from './RepeatChips';

export function MealForm({ start, recent, context, ...shared }: EntryFormProps<'meal'>): ReactNode {
  const form = useForm({
    defaultValues: mealDraft(start),
    resolver: zodResolver(mealSchema(context)),
  });
  const meals = recent.filter((entry) => entry.type === 'meal');
  return (
    <EntryForm {...shared} form={form}>
      {!shared.entry && (
        <RepeatChips
          recent={meals}
          labelOf={entryTitle}
          onRepeat={({ payload }) =>
            fillIn(form, { name: payload.name, ingredients: payload.ingredients })
          }
        />
      )}
      <Section {...TYPE_LOOKS.meal} title="Food or drink">
        <TextField name="name" label="Meal name" />
        <IngredientsField known={knownIngredients(meals)} />
      </Section>
      <PhotoSection childId={shared.request.childId} />
    </EntryForm>
  );
}
