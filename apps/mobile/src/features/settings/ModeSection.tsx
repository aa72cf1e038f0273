import { profileSchema } from '@longarc/core/rows/profile';

import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Section } from '@/components/lists/Section';
import { translate } from '@/i18n/translate';
import { useProfile, useUpdateProfile } from '@/queries/profile';

export function ModeSection() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const title = translate('settings.mode.title');
  return (
    <Section title={title} detail={translate('settings.mode.detail')}>
      <SegmentedControl
        label={title}
        options={profileSchema.shape.mode.options.map((mode) => ({
          value: mode,
          label: translate(`settings.mode.${mode}`),
        }))}
        selectedValue={profile.mode}
        onSelect={(mode) => updateProfile.mutate({ mode })}
      />
    </Section>
  );
}
