import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { createThemedStyles } from '../context/ThemeContext';
import { RADII } from '../theme/layout';

/** A few rows in one card, with dividers. For a long list, use `PagedList` with `isGrouped`. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list, drawn so that consecutive rows look like one `ListCard`. */
export function ListCardCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  cell: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
