import { useIsFocused } from '@react-navigation/native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

/** Secondary text that the screen reader announces when `text` changes on the focused screen. */
export function StatusText({ text }: { text: string }) {
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? text : undefined);
  return (
    <Text role="status" size="small" tone="quiet">
      {text}
    </Text>
  );
}
