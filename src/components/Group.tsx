import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { corners, space } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';

interface GroupItemProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of a group's outline, so that a recycling list can draw groups too. */
export function GroupItem({ first, last, children }: GroupItemProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        first && styles.first,
        last && styles.last,
        first && last && corners.note,
      ]}
    >
      {!first && <View style={styles.rule} />}
      {children}
    </View>
  );
}

/** Rows inside one outline, with a rule between them. */
export function Group({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupItem first={index === 0} last={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  item: {
    paddingHorizontal: space.m,
    borderColor: colors.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { ...corners.noteTop, borderTopWidth: 1 },
  last: { ...corners.noteBottom, borderBottomWidth: 1 },
  rule: { height: 1, backgroundColor: colors.rule },
}));
