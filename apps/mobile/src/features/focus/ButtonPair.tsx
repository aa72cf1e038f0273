import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

interface ButtonPairProps {
  /** Lets one button take more than half of the row. */
  hasLongLabel?: boolean;
  children: ReactNode;
}

/** Two buttons side by side, which stack when their labels do not fit. */
export function ButtonPair({ hasLongLabel = false, children }: ButtonPairProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={{ flexGrow: 1, minWidth: hasLongLabel ? '37%' : '47%' }}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.sm },
});
