import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbors leave. */
  fill?: boolean;
}

/** Children one above the other. */
export function Stack({ gap, fill, style, ...rest }: StackProps) {
  return <View {...rest} style={[gap && { gap: space[gap] }, fill && styles.fill, style]} />;
}

interface RowProps extends StackProps {
  /** Moves what does not fit to the next line. */
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

/** Children side by side. */
export function Row({ wrap, spread, style, ...rest }: RowProps) {
  return (
    <Stack {...rest} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
