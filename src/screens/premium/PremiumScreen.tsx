import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { DishPicture } from '../../components/DishPicture';
import { Eyebrow } from '../../components/Eyebrow';
import { PicturePage } from '../../components/PicturePage';
import { Stack } from '../../components/Stack';
import { Heading } from '../../components/Text';
import { space } from '../../constants/layout';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import { SchemeContext } from '../../context/ThemeContext';
import { mealOf } from '../../domain/content';
import { Benefits } from './Benefits';
import { PurchaseMessage } from './PurchaseMessage';
import { usePurchase } from './usePurchase';

/** The first three dinners that a purchase opens. */
function Tasters() {
  const cookbook = useCookbook();
  const days = cookbook.days.filter(({ premium }) => premium).slice(0, 3);
  return (
    <View style={styles.tasters}>
      {days.map((day) => (
        <DishPicture
          key={day.number}
          recipe={mealOf(cookbook, day, 'dinner')}
          version="large"
          style={styles.taster}
        />
      ))}
    </View>
  );
}

function Checkout({ purchase }: { purchase: ReturnType<typeof usePurchase> }) {
  const { premium, price, status, buy, restore, retryPrice } = purchase;
  const navigation = useNavigation();
  const busy = status === 'buying' || status === 'restoring';
  return (
    <Stack gap="xs">
      {status && <PurchaseMessage status={status} />}
      {premium ? (
        <Button label="Continue" onPress={() => navigation.goBack()} />
      ) : (
        <>
          {price === null ? (
            <Button label="Try again" disabled={busy} onPress={retryPrice} />
          ) : (
            <Button
              label={price ? `Buy for ${price}` : 'Getting the price…'}
              aria-busy={status === 'buying'}
              disabled={busy || !price}
              onPress={buy}
            />
          )}
          <Button
            kind="outline"
            label="Restore"
            aria-busy={status === 'restoring'}
            disabled={busy}
            onPress={restore}
          />
        </>
      )}
    </Stack>
  );
}

export function PremiumScreen() {
  const { short, largeText } = useLayout();
  const focused = useIsFocused();
  const checkout = <Checkout purchase={usePurchase()} />;
  const pinned = !short && !largeText;

  return (
    <SchemeContext value="dark">
      {focused && <StatusBar style="light" />}
      <PicturePage
        preferSinglePane
        picture={<Tasters />}
        pictureRatio={0.68}
        buttons={<BackButton glyph={X} label="Close" disc="page" />}
        summary={
          <Stack gap="xs">
            <Eyebrow label="One purchase, no subscription" />
            <Heading level={1}>Cook the whole reset</Heading>
          </Stack>
        }
        footer={pinned && checkout}
      >
        <Benefits />
        {!pinned && checkout}
      </PicturePage>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  tasters: { flex: 1, flexDirection: 'row', gap: space.xxs },
  taster: { flex: 1 },
});
