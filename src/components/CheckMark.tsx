import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';

import { themedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';

export type Checked = boolean | 'mixed';

const SIZE = 26;

/** The box or ring of a checkbox. The control around it carries the role and the state. */
export function CheckMark({ checked, round }: { checked: Checked; round?: boolean }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        round && styles.round,
        checked && styles.begun,
        checked === true && styles.done,
      ]}
    >
      {checked === true && <Icon glyph={Check} size={16} tone="page" />}
      {checked === 'mixed' && <Icon glyph={Minus} size={16} tone="done" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.edge,
  },
  round: { borderRadius: SIZE / 2 },
  begun: { borderColor: colors.done },
  done: { backgroundColor: colors.done },
}));
