import { listCountries } from '@longarc/core/accounts/countries';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { translate } from '@/i18n/translate';

interface CountryFieldProps {
  countryCode: string;
  error?: string;
  onChange: (countryCode: string) => void;
}

export function CountryField({ countryCode, error, onChange }: CountryFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = useMemo(
    () => listCountries().map(({ code, name }) => ({ value: code, label: name, keywords: code })),
    [],
  );
  const label = translate('auth.signUp.country');
  const countryName =
    options.find(({ value }) => value === countryCode)?.label ??
    translate('auth.signUp.chooseCountry');

  return (
    <FieldFrame error={error}>
      <Touchable
        aria-label={`${label}, ${countryName}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.field}
      >
        <View style={styles.labels}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text>{countryName}</Text>
        </View>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      {isPickerOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={countryCode}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  labels: { flex: 1 },
});
