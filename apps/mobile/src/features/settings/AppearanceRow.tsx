import { useState } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { translate } from '@/i18n/translate';
import { useSetting, useWriteSetting } from '@/queries/settings';

import { APPEARANCE_SETTING } from '../navigation/AppearanceProvider';

const APPEARANCE_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function AppearanceRow() {
  const { data: appearance = 'system' } = useSetting(APPEARANCE_SETTING);
  const writeAppearance = useWriteSetting(APPEARANCE_SETTING);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = translate('settings.appearance.title');
  return (
    <>
      <ListRow
        icon="contrast-outline"
        iconColor="primary"
        title={title}
        value={translate(`settings.appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={APPEARANCE_SETTING.schema.unwrap().options.map((value) => ({
            value,
            label: translate(`settings.appearance.${value}`),
            icon: APPEARANCE_ICONS[value],
          }))}
          selectedValue={appearance}
          onSelect={(value) => writeAppearance.mutate(value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
