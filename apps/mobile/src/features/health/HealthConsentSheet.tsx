import { healthMetricSchema, type HealthMetric } from '@longarc/core/rows/healthConsent';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CheckMark } from '@/components/forms/CheckMark';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { Section } from '@/components/lists/Section';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme/ThemeProvider';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useGrantHealthConsent } from '@/queries/health';

import { getMetricName } from './healthMetrics';
import { HealthTerms } from './HealthTerms';
import { useHealthProviderName } from './useHealthProviderName';

interface HealthConsentSheetProps {
  /** The metrics that the user has already pointed at. Nothing else is ticked for them. */
  initialMetrics: HealthMetric[];
  /** Runs once consent is recorded and the system's prompt is answered. Defaults to `onClose`. */
  onAgreed?: (metrics: HealthMetric[]) => void;
  onClose: () => void;
}

export function HealthConsentSheet({
  initialMetrics,
  onClose,
  onAgreed = onClose,
}: HealthConsentSheetProps) {
  const { colors } = useTheme();
  const provider = useHealthProviderName();
  const grantConsent = useGrantHealthConsent();
  const [metrics, setMetrics] = useState(initialMetrics);
  const [error, setError] = useState<string>();

  function toggleMetric(toggledMetric: HealthMetric) {
    const otherMetrics = metrics.filter((metric) => metric !== toggledMetric);
    setMetrics(metrics.includes(toggledMetric) ? otherMetrics : [...metrics, toggledMetric]);
    setError(undefined);
  }

  function submitConsent() {
    if (metrics.length === 0) setError(translate('health.consent.noMetric'));
    else grantConsent.mutate(metrics, { onSuccess: () => onAgreed(metrics) });
  }

  return (
    <Sheet title={translate('health.consent.title', { provider })} onClose={onClose}>
      <HealthTerms />
      <Section title={translate('health.consent.metrics')}>
        <View style={styles.tiles}>
          {healthMetricSchema.options.map((metric) => (
            <ChoiceTile
              key={metric}
              role="checkbox"
              aria-label={getMetricName(metric)}
              isSelected={metrics.includes(metric)}
              onPress={() => toggleMetric(metric)}
              style={styles.tile}
            >
              <CheckMark
                shape="square"
                isChecked={metrics.includes(metric)}
                tint={colors.primary}
              />
              <Text variant="subhead" weight="semibold" style={styles.tileLabel}>
                {getMetricName(metric)}
              </Text>
            </ChoiceTile>
          ))}
        </View>
        <FieldMessage error={error} hint={translate('health.consent.nextStep')} />
      </Section>
      <View>
        <Button
          label={translate('health.consent.agree')}
          isBusy={grantConsent.isPending}
          onPress={submitConsent}
        />
        <Button variant="plain" label={translate('common.actions.notNow')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: '45%',
    gap: 10,
    padding: SPACE.md,
  },
  tileLabel: { flex: 1 },
});
