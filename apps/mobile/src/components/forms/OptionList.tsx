import { StyleSheet } from 'react-native';

import { translate } from '@/i18n/translate';

import { ColorDot } from '../ColorDot';
import { Icon, type IconName } from '../Icon';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Text } from '../Text';
import { SPACE } from '../theme/tokens';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Further text that a search matches. */
  keywords?: string;
  icon?: IconName;
  /** A life area's colour name. */
  dotColor?: string | null;
}

export interface OptionListProps<Value> {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** The search that produced `options`, named when there are none. */
  searchTerm?: string;
}

export function OptionList<Value>({
  options,
  selectedValue,
  onSelect,
  searchTerm = '',
}: OptionListProps<Value>) {
  if (options.length === 0) {
    return (
      <Text color="textSecondary" align="center" style={styles.noMatches}>
        {translate('common.noMatches', { searchTerm })}
      </Text>
    );
  }
  const hasLeadingMarks = options.some(({ icon, dotColor }) => icon ?? dotColor !== undefined);
  return (
    <ListGroup separatorInset={hasLeadingMarks ? undefined : SPACE.lg}>
      {options.map(({ value, label, description, icon, dotColor }) => (
        <ListRow
          key={String(value)}
          role="radio"
          aria-checked={value === selectedValue}
          title={label}
          subtitle={description}
          icon={icon}
          leading={dotColor === undefined ? undefined : <ColorDot color={dotColor} size={10} />}
          trailing={value === selectedValue ? <Icon name="checkmark" color="primary" /> : null}
          onPress={() => onSelect(value)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ noMatches: { padding: SPACE.xl } });
