import { router } from 'expo-router';

import { Section } from '@/components/lists/Section';
import { translate } from '@/i18n/translate';

import { PresetPicker, type PresetPickerProps } from '../../presets/PresetPicker';

export function PresetSection(props: PresetPickerProps) {
  return (
    <Section
      title={translate('presets.title')}
      action={{
        label: translate('common.actions.edit'),
        accessibleLabel: translate('presets.editAll'),
        onPress: () => router.navigate('/presets'),
      }}
    >
      <PresetPicker {...props} />
    </Section>
  );
}
