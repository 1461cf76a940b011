import { View, type ViewProps } from 'react-native';

import { useColumnPadding } from '../hooks/useSpacing';

interface ColumnProps extends ViewProps {
  /** Limits the content to `WIDE_WIDTH` instead of `COLUMN_WIDTH`. */
  isWide?: boolean;
}

export function Column({ isWide, style, ...viewProps }: ColumnProps) {
  return <View {...viewProps} style={[useColumnPadding(isWide), style]} />;
}
