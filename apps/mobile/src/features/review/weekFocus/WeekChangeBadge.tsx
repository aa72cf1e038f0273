import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { WeekComparison } from '@/data/repositories/weeklyReview';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

export function WeekChangeBadge({
  minutes,
  comparison,
}: {
  minutes: number;
  comparison: WeekComparison;
}) {
  const { dayCount, previousMinutes } = comparison;
  // The difference would only repeat the total, as it does in a new account's first week.
  if (previousMinutes === 0) return null;

  const period = translate(dayCount === 7 ? 'review.change.weekBefore' : 'review.change.sameDays');
  if (minutes === previousMinutes)
    return <Badge tone="neutral" label={translate('review.change.equal', { period })} />;

  const isIncrease = minutes > previousMinutes;
  const values = { period, duration: formatMinutes(Math.abs(minutes - previousMinutes)) };
  return (
    <View
      accessible
      role="img"
      aria-label={translate(isIncrease ? 'review.change.more' : 'review.change.less', values)}
      style={styles.container}
    >
      <Badge
        tone={isIncrease ? 'primary' : 'neutral'}
        icon={isIncrease ? 'arrow-up' : 'arrow-down'}
        label={translate('review.change.difference', values)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
