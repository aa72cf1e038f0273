import type { DayPart, EnergyPattern } from '@longarc/core/review/energyPattern';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { ENERGY_WEEK_COUNT } from '@/data/repositories/weeklyReview';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

const DAY_PART_ICONS: Record<DayPart, IconName> = {
  morning: 'sunny-outline',
  afternoon: 'partly-sunny-outline',
  evening: 'moon-outline',
};

export function EnergyPatternSection({
  pattern: { highestDayPart, dayParts },
}: {
  pattern: EnergyPattern;
}) {
  return (
    <Section
      title={translate('review.energy.title')}
      detail={translate('review.energy.period', { weekCount: ENERGY_WEEK_COUNT })}
    >
      <ListGroup separatorInset={SPACE.lg}>
        <Text weight="semibold" style={styles.summary}>
          {translate(
            highestDayPart ? `review.energy.highest.${highestDayPart}` : 'review.energy.even',
          )}
        </Text>
        {dayParts.map(({ dayPart, sessionCount, averageEnergy }) => (
          <ListRow
            key={dayPart}
            icon={DAY_PART_ICONS[dayPart]}
            iconColor={dayPart === highestDayPart ? 'primary' : 'textSecondary'}
            title={translate(`review.energy.dayParts.${dayPart}`)}
            subtitle={translate('review.energy.sessionCount', { sessionCount })}
            value={translate('review.energy.average', { average: formatNumber(averageEnergy) })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: SPACE.lg, paddingVertical: 14 } });
