import { taskSchema } from '@longarc/core/rows/task';
import { listTagSuggestions, parseTags } from '@longarc/core/tasks/tags';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormTextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';
import { useRecentTags } from '@/queries/tasks';
import { getErrorMessage } from '@/services/errorMessage';

const MAX_SUGGESTION_COUNT = 10;

interface TagsSheetProps {
  tags: string[];
  onChange: (tags: string[]) => void;
  onClose: () => void;
}

export function TagsSheet({ tags, onChange, onClose }: TagsSheetProps) {
  const { data: knownTags = [] } = useRecentTags();
  const form = useForm({ defaultValues: { text: '' } });
  const text = useWatch({ control: form.control, name: 'text' });
  const suggestions = listTagSuggestions(text, knownTags, tags).slice(0, MAX_SUGGESTION_COUNT);

  /** Returns false, and shows the reason, when `newTags` exceed a limit. */
  function addTags(newTags: string[]): boolean {
    const result = taskSchema.shape.tags.safeParse([...tags, ...newTags]);
    if (result.success) {
      onChange(result.data);
      form.reset();
    } else {
      form.setError('text', { message: getErrorMessage(result.error) });
    }
    return result.success;
  }
  const addTypedTags = () => addTags(parseTags(text, knownTags));

  return (
    <Sheet
      title={translate('tasks.fields.tags')}
      hasUnsavedChanges={text.trim() !== ''}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={translate('tasks.tags.fieldLabel')}
        hint={translate('tasks.tags.hint')}
        autoCapitalize="none"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={addTypedTags}
      />
      <ChipGroup>
        {tags.map((tag) => (
          <Chip
            key={tag}
            isSelected
            label={tag}
            aria-label={translate('tasks.tags.remove', { tag })}
            trailingIcon="close"
            onPress={() => onChange(tags.filter((otherTag) => otherTag !== tag))}
          />
        ))}
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            aria-label={translate('tasks.tags.add', { tag })}
            icon="add"
            onPress={() => addTags([tag])}
          />
        ))}
      </ChipGroup>
      <Button
        label={translate('common.actions.done')}
        onPress={() => {
          if (addTypedTags()) onClose();
        }}
      />
    </Sheet>
  );
}
