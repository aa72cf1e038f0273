import { zodResolver } from '@hookform/resolvers/zod';
import { proposeLifeAreaColor } from '@longarc/core/lifeAreas/colors';
import {
  createLifeAreaValuesSchema,
  type LifeAreaValues,
} from '@longarc/core/lifeAreas/valuesSchema';
import type { LifeArea } from '@longarc/core/rows/lifeArea';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { pickDirtyValues } from '@/components/forms/pickDirtyValues';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { ListGroup } from '@/components/lists/ListGroup';
import { confirmDiscard } from '@/components/overlays/dialogs';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { translate } from '@/i18n/translate';
import { useCreateLifeArea, useSetLifeAreaArchived, useUpdateLifeArea } from '@/queries/lifeAreas';
import { useFormSubmit } from '@/state/useFormSubmit';

import { LifeAreaColorPicker } from './LifeAreaColorPicker';

interface LifeAreaFormSheetProps {
  /** The life area to edit. Without it the sheet creates one. */
  lifeArea?: LifeArea;
  allLifeAreas: LifeArea[];
  onCreated?: (lifeArea: LifeArea) => void;
  onClose: () => void;
}

export function LifeAreaFormSheet({
  lifeArea,
  allLifeAreas,
  onCreated,
  onClose,
}: LifeAreaFormSheetProps) {
  const createLifeArea = useCreateLifeArea();
  const updateLifeArea = useUpdateLifeArea();
  const setArchived = useSetLifeAreaArchived();
  const otherLifeAreas = allLifeAreas.filter(({ id }) => id !== lifeArea?.id);
  const canArchive = otherLifeAreas.some(({ archived }) => !archived);
  const form = useForm({
    resolver: zodResolver(createLifeAreaValuesSchema(otherLifeAreas)),
    defaultValues: {
      name: lifeArea?.name ?? '',
      color: lifeArea?.color ?? proposeLifeAreaColor(allLifeAreas),
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const color = useController({ control, name: 'color' });

  async function saveLifeArea(values: LifeAreaValues) {
    if (lifeArea) {
      await updateLifeArea.mutateAsync({
        id: lifeArea.id,
        ...pickDirtyValues(values, dirtyFields),
      });
    } else {
      const createdLifeArea = await createLifeArea.mutateAsync(values);
      onCreated?.(createdLifeArea);
    }
    onClose();
  }
  const submitForm = useFormSubmit(form, saveLifeArea);

  function requestArchive(id: string) {
    function archiveLifeArea() {
      onClose();
      setArchived.mutate({ id, archived: true });
    }
    if (isDirty) confirmDiscard(archiveLifeArea);
    else archiveLifeArea();
  }

  return (
    <Sheet
      title={translate(lifeArea ? 'lifeAreas.editLifeArea' : 'lifeAreas.newLifeArea')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={translate('lifeAreas.name')}
        autoFocus={!lifeArea}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ListGroup>
        <LifeAreaColorPicker value={color.field.value} onChange={color.field.onChange} />
      </ListGroup>
      <SubmitButton control={control} onPress={submitForm} />
      {lifeArea && (
        <>
          <Button
            variant="secondary"
            label={translate('common.actions.archive')}
            disabled={!canArchive}
            onPress={() => requestArchive(lifeArea.id)}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {translate(canArchive ? 'lifeAreas.archiveHint' : 'lifeAreas.lastLifeArea')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
