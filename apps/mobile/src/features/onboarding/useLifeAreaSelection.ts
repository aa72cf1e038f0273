import { zodResolver } from '@hookform/resolvers/zod';
import { proposeLifeAreaColor } from '@longarc/core/lifeAreas/colors';
import {
  createLifeAreaValuesSchema,
  type LifeAreaValues,
} from '@longarc/core/lifeAreas/valuesSchema';
import { normalizeName } from '@longarc/core/text/names';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { LifeAreaDraft } from '@/data/repositories/onboarding';
import { translate } from '@/i18n/translate';
import { useDependencies } from '@/state/AppContext';

const SUGGESTIONS = [
  { key: 'study', color: 'indigo' },
  { key: 'work', color: 'blue' },
  { key: 'health', color: 'green' },
  { key: 'family', color: 'rose' },
  { key: 'creative', color: 'violet' },
  { key: 'money', color: 'ochre' },
] as const;

export interface LifeAreaOption extends LifeAreaDraft {
  isSelected: boolean;
}

export type LifeAreaSelection = ReturnType<typeof useLifeAreaSelection>;

/** Holds the life areas on offer, which of them are selected, and the form that adds another. */
export function useLifeAreaSelection() {
  const { createId } = useDependencies();
  const [options, setOptions] = useState<LifeAreaOption[]>(() =>
    SUGGESTIONS.map(({ key, color }) => ({
      id: createId(),
      name: translate(`onboarding.lifeAreas.suggestions.${key}`),
      color,
      isSelected: false,
    })),
  );
  const selectedLifeAreas = options.filter(({ isSelected }) => isSelected);
  const form = useForm({
    resolver: zodResolver(createLifeAreaValuesSchema(selectedLifeAreas)),
    defaultValues: { name: '', color: proposeLifeAreaColor(options) },
  });

  function toggleOption(id: string) {
    setOptions(
      options.map((option) =>
        option.id === id ? { ...option, isSelected: !option.isSelected } : option,
      ),
    );
  }

  /** Adds a selected option, which replaces an unselected one of the same name. */
  function addOption(values: LifeAreaValues): LifeAreaOption {
    const option = { ...values, id: createId(), isSelected: true };
    const otherOptions = options.filter(
      ({ name }) => normalizeName(name) !== normalizeName(values.name),
    );
    const nextOptions = [...otherOptions, option];
    setOptions(nextOptions);
    form.reset({ name: '', color: proposeLifeAreaColor(nextOptions) });
    return option;
  }

  return { options, selectedLifeAreas, form, toggleOption, addOption };
}
