import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { GradientSurface } from '@/components/GradientSurface';
import { Text } from '@/components/Text';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

interface BreakDownOfferProps {
  onBreakDown: () => void;
  onAddAction: () => void;
}

/** Takes the place of the actions of a goal that has none. */
export function BreakDownOffer({ onBreakDown, onAddAction }: BreakDownOfferProps) {
  return (
    <GradientSurface gradient="summaryCard" style={styles.card}>
      <Text role="heading" variant="headline">
        {translate('goals.breakDown.description')}
      </Text>
      <Text variant="subhead" color="textSecondary" style={styles.message}>
        {translate('goals.breakDown.offerMessage')}
      </Text>
      <Button icon="repeat" label={translate('goals.breakDown.title')} onPress={onBreakDown} />
      <Button
        size="small"
        variant="plain"
        label={translate('goals.breakDown.addSingleAction')}
        onPress={onAddAction}
      />
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.xs,
    padding: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderRadius: CORNER_RADIUS.card,
  },
  message: { marginBottom: SPACE.md },
});
