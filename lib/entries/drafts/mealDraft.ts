import { z } from 'zod';
import { limitedText, requiredName } from '../../text/fields';
import { addIngredients } from '../ingredients';
import {
  sharedFields,
  type CheckedEntry,
  type DraftContext,
  type DraftStart,
  type SharedDraft,
} from './draft';

export type MealPhoto = { kind: 'saved'; file: string } | { kind: 'new'; uri: string };

export type MealDraft = SharedDraft & {
  name: string;
  ingredients: string[];
  /** Typed, but not made a chip yet. It is saved all the same. */
  typedIngredient: string;
  photo: MealPhoto | null;
  /** Saving now would lose the photo that is still being shrunk. */
  isPreparingPhoto: boolean;
};

export function mealDraft({ time, note, payload, planTitle }: DraftStart<'meal'>): MealDraft {
  return {
    time,
    note,
    name: payload.name ?? planTitle ?? '',
    ingredients: payload.ingredients ?? [],
    typedIngredient: '',
    isPreparingPhoto: false,
    photo: payload.photoFile ? { kind: 'saved', file: payload.photoFile } : null,
  };
}

export function mealSchema(context: DraftContext): z.ZodType<CheckedEntry, MealDraft> {
  return z
    .object({
      ...sharedFields(context),
      name: requiredName('Name the meal or drink.'),
      ingredients: z.array(z.string()),
      typedIngredient: limitedText(),
      photo: z.custom<MealPhoto | null>(),
      isPreparingPhoto: z
        .boolean()
        .refine(
          (isPreparing) => !isPreparing,
          'The photo is almost ready. Save again when it shows.',
        ),
    })
    .transform(({ time, note, name, ingredients, typedIngredient, photo }): CheckedEntry => {
      const payload = {
        name,
        ingredients: addIngredients(ingredients, typedIngredient),
        photoFile: photo?.kind === 'saved' ? photo.file : null,
      };
      return {
        content: { type: 'meal', occurredAt: time, note, payload },
        newPhotoUri: photo?.kind === 'new' ? photo.uri : undefined,
      };
    });
}
