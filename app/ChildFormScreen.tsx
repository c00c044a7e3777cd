import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '../components/fields/ChoiceFields';
import { FormScreen } from '../components/fields/FormScreen';
import { TextField } from '../components/fields/TextField';
import { DateField } from '../components/fields/TimeFields';
import { Section } from '../components/Section';
import { childColors, colors } from '../constants/theme';
import { useAppState, useToday } from '../hooks/useAppState';
import { useChildActions } from '../hooks/useChildActions';
import type { ScreenProps } from '../hooks/useNavigator';
import { CHILD_COLORS, childSchema, type ChildProfile } from '../lib/children/child';
import { capitalized } from '../lib/text/phrases';

const BLANK_PROFILE: ChildProfile = { name: '', birthDate: null, color: null };

export function ChildFormScreen({ route, navigation }: ScreenProps<'Child'>): ReactNode {
  const child = route.params?.child;
  const { save, remove } = useChildActions();
  const isOverAnotherForm = useAppState((state) => state.openForms > 1);
  const form = useForm({
    defaultValues: child ?? BLANK_PROFILE,
    resolver: zodResolver(childSchema(useToday())),
  });
  const deletion = child && {
    label: 'Delete child',
    warning: `This removes ${child.name} with all their entries, routines and photos, for good.`,
    wordToType: child.name,
    onDelete: () => remove([child.id]),
  };

  return (
    <FormScreen
      title={child ? 'Edit child' : 'Add a child'}
      form={form}
      onSave={(profile) => save(profile, child?.id)}
      deletion={deletion}
      onDone={isOverAnotherForm ? undefined : () => navigation.popTo('Tabs', { screen: 'Today' })}
    >
      <Section icon="person" color={colors.primary} title="Who">
        <TextField
          name="name"
          label="Name or nickname"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Section>
      <Section icon="color-palette" color={colors.sleep} title="More" aside="Optional">
        <DateField name="birthDate" label="Birth date" optional />
        <ChoiceField
          name="color"
          label="Color"
          choices={CHILD_COLORS}
          labelOf={capitalized}
          swatchOf={(color) => childColors[color]}
          optional
        />
      </Section>
    </FormScreen>
  );
}
