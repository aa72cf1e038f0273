import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../Card';
import { createStyleHook } from '../theme/ThemeProvider';
import { CORNER_RADIUS } from '../theme/tokens';

/** Where the text of a row with an icon or checkbox starts. */
const TEXT_INSET = 52;

/** A card of rows with separators between them. */
export function ListGroup({
  children,
  separatorInset,
}: {
  children: ReactNode;
  separatorInset?: number;
}) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator inset={separatorInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  separatorInset?: number;
  children: ReactNode;
}

/** One row of a group in a virtualized list, where the rows cannot share a card. */
export function ListGroupCell({ isFirst, isLast, separatorInset, children }: ListGroupCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Separator inset={separatorInset} />}
      {children}
    </View>
  );
}

export function Separator({ inset = TEXT_INSET }: { inset?: number }) {
  const styles = useStyles();
  return <View style={[styles.separator, { marginLeft: inset }]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { padding: 0, overflow: 'hidden' },
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: CORNER_RADIUS.card, borderTopRightRadius: CORNER_RADIUS.card },
  lastCell: {
    borderBottomLeftRadius: CORNER_RADIUS.card,
    borderBottomRightRadius: CORNER_RADIUS.card,
  },
  separator: { height: 1, backgroundColor: colors.separator },
}));
