import { profileSchema } from '@longarc/core/rows/profile';
import { useState } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { DurationSheet } from '@/components/overlays/DurationSheet';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useProfile, useUpdateProfile } from '@/queries/profile';

const SUGGESTIONS_MIN = [30, 60, 90, 120, 180];

export function DailyTargetRow() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="timer-outline"
        iconColor="primary"
        title={translate('settings.dailyTarget.label')}
        value={formatMinutes(profile.dailyTargetMin)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DurationSheet
          title={translate('settings.dailyTarget.title')}
          valueMin={profile.dailyTargetMin}
          suggestionsMin={SUGGESTIONS_MIN}
          minutesSchema={profileSchema.shape.dailyTargetMin.unwrap()}
          onSelect={(dailyTargetMin) => updateProfile.mutate({ dailyTargetMin })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
