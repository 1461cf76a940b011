import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH } from '../constants/layout';
import { useStore } from '../context/StoreContext';
import { listed } from '../domain/words';
import { themedStyles } from '../hooks/useTheme';
import { showToast } from '../services/toast';
import type { Fault } from '../store/slot';
import type { Problem } from '../store/store';
import { Button } from './Button';
import { Banner } from './Note';
import { Row, Stack } from './Stack';

const EXPLANATIONS: Record<Fault, (what: string) => string> = {
  unreadable: (what) =>
    `Sorrel could not read your ${what}. Nothing is erased, but changes there are not saved until it can.`,
  newer: (what) =>
    `A newer version of Sorrel saved your ${what}. Update the app: until then, changes there are not saved.`,
  unsaved: (what) =>
    `Sorrel could not save your ${what}, and will keep trying. Check that your phone has free space.`,
  damaged: (what) =>
    `Sorrel found damage in your stored ${what}. It kept all that it could read, and set a copy aside.`,
};

function explain(problems: readonly Problem[]): string {
  return [...new Set(problems.map(({ fault }) => fault))]
    .map((fault) => {
      const labels = problems.filter((each) => each.fault === fault).map(({ label }) => label);
      return EXPLANATIONS[fault](labels.length > 3 ? 'data' : listed(labels));
    })
    .join(' ');
}

function ProblemBanner({ problems }: { problems: readonly Problem[] }) {
  const styles = useStyles();
  const store = useStore();
  const { top, left, right } = useSafeAreaInsets();
  const isOpen = ({ fault }: Problem) => fault !== 'damaged';

  async function tryAgain() {
    await store.retry();
    if (store.problems.get().some(isOpen)) showToast('That did not work yet.');
  }

  return (
    <View style={[styles.band, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <ScrollView contentContainerStyle={styles.column}>
        <Banner announced glyph={TriangleAlert} ground="caution" text={explain(problems)}>
          <Row gap="xs" wrap>
            {problems.some(isOpen) && <Button small label="Try again" onPress={tryAgain} />}
            <Button small kind="outline" label="Dismiss" onPress={store.dismissProblems} />
          </Row>
        </Banner>
      </ScrollView>
    </View>
  );
}

/** Says, above whichever screen is open, when stored data could not be read or written. */
export function StorageNotice({ children }: { children: ReactNode }) {
  const { subscribe, get } = useStore().problems;
  const problems = useSyncExternalStore(subscribe, get);
  const insets = useSafeAreaInsets();
  const shown = problems.length > 0;
  return (
    <Stack fill>
      {shown && <ProblemBanner problems={problems} />}
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { maxHeight: '45%', backgroundColor: colors.caution },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
}));
