import { ENERGY_LEVEL_LABELS, RatingPicker } from '@/components/forms/RatingPicker';
import { Section } from '@/components/lists/Section';
import { translate } from '@/i18n/translate';

interface EnergySectionProps {
  title: string;
  value: number | null;
  onChange: (energy: number | null) => void;
}

export function EnergySection({ title, ...ratingProps }: EnergySectionProps) {
  return (
    <Section title={title} detail={translate('common.optional')}>
      <RatingPicker label={title} levelLabels={ENERGY_LEVEL_LABELS} {...ratingProps} />
    </Section>
  );
}
