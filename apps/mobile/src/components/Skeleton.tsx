import { View } from 'react-native';

import { translate } from '@/i18n/translate';

import { Card } from './Card';
import { createStyleHook } from './theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from './theme/tokens';

/** The loading state of a card that is `height` points tall. */
export function CardSkeleton({ height }: { height: number }) {
  return (
    <Card accessible role="progressbar" aria-label={translate('common.loading')} style={{ height }}>
      <TextLines />
    </Card>
  );
}

/** The loading state of a `ListGroup`. */
export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.shape, styles.circle]} />
          <TextLines />
        </View>
      ))}
    </Card>
  );
}

function TextLines() {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      <View style={[styles.shape, styles.titleLine]} />
      <View style={[styles.shape, styles.detailLine]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { gap: SPACE.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  lines: { flex: 1, gap: SPACE.sm },
  shape: { borderRadius: CORNER_RADIUS.pill, backgroundColor: colors.fill },
  circle: { width: 24, height: 24 },
  titleLine: { width: '65%', height: 13 },
  detailLine: { width: '40%', height: 9 },
}));
