import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { colors } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import type { MealDraft } from '../../lib/entries/drafts/mealDraft';
import type { PhotoSource } from '../../lib/photos/photos';
import { bestEffort } from '../../lib/storage/bestEffort';
import { LinkButton } from '../Buttons';
import { Chip, ChipRow } from '../Chips';
import { Failure } from '../Failure';
import { Field } from '../fields/Field';
import { Loading } from '../Loaded';
import { Photo } from '../Photo';
import { Section } from '../Section';

export function PhotoSection({ childId }: { childId: string }): ReactNode {
  const { photos, system } = useServices();
  const { field } = useController<MealDraft, 'photo'>({ name: 'photo' });
  const { field: isPreparing } = useController<MealDraft, 'isPreparingPhoto'>({
    name: 'isPreparingPhoto',
  });
  const photo = field.value;
  const temporaryUri = photo?.kind === 'new' ? photo.uri : null;
  const shownUri = photo?.kind === 'saved' ? photos.uriOf(childId, photo.file) : temporaryUri;

  const picking = useMutation({
    mutationFn: (source: PhotoSource) => photos.pick(source),
    onMutate: () => isPreparing.onChange(true),
    onSuccess: (picked) => {
      if (picked.kind === 'picked') field.onChange({ kind: 'new', uri: picked.uri });
    },
    onSettled: () => isPreparing.onChange(false),
  });

  // The temporary copy goes when it is replaced or the form closes, saved or not.
  useEffect(() => {
    if (temporaryUri) return () => void bestEffort(photos.discard(temporaryUri));
  }, [photos, temporaryUri]);

  return (
    <Section icon="camera" color={colors.meal} title="Photo" aside="Optional">
      {shownUri && <Photo uri={shownUri} width="100%" height={180} />}
      <Field name="isPreparingPhoto">
        {picking.isPending ? (
          <Loading />
        ) : (
          <ChipRow>
            <Chip label="Take a photo" onPress={() => picking.mutate('camera')} />
            <Chip label="Choose a photo" onPress={() => picking.mutate('library')} />
            {photo && <Chip label="Remove photo" onPress={() => field.onChange(null)} />}
          </ChipRow>
        )}
      </Field>
      {picking.isError && <Failure message="Couldn't add that photo, try again" />}
      {picking.data?.kind === 'refused' && (
        <>
          <Failure message="Daylark can’t use the camera. Allow it in system settings, or choose a photo instead." />
          <LinkButton label="Open system settings" onPress={system.openSettings} />
        </>
      )}
    </Section>
  );
}
