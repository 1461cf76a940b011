import Soup from 'lucide-react-native/icons/soup';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Frame } from '../../components/Frame';
import { space } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColumnPadding } from '../../hooks/useSpacing';

interface CrashPageProps {
  onRetry: () => void;
  onBack?: () => void;
}

const TITLE = 'Something went wrong here';

export function CrashPage({ onRetry, onBack }: CrashPageProps) {
  useAnnouncement(TITLE);
  return (
    <Frame>
      <ScrollView contentContainerStyle={[styles.center, useColumnPadding()]}>
        <EmptyState
          glyph={Soup}
          title={TITLE}
          text="Sorrel could not show this screen. Your progress, lists and timers are still saved."
        >
          {onBack && <Button label="Go back" onPress={onBack} />}
          <Button kind={onBack ? 'outline' : 'main'} label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xxl },
});
