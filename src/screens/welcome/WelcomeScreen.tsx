import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { PictureStrip } from '../../components/PictureStrip';
import { Stack } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import { dayOf, mealsOf } from '../../domain/content';
import { useSetPreferences } from '../../hooks/usePreference';
import { NoticeNotes } from './NoticeNotes';

export function WelcomeScreen() {
  const cookbook = useCookbook();
  const { short } = useLayout();
  const setPreferences = useSetPreferences();
  const accept = () => setPreferences({ noticeAcceptedAt: new Date().toISOString() });

  return (
    <Page ground="card" withoutBack footer={<Button label="I understand" onPress={accept} />}>
      {!short && <PictureStrip recipes={mealsOf(cookbook, dayOf(cookbook, 1))} />}
      <Stack gap="xxs">
        <Heading level={1} size="display" face="serif">
          Sorrel
        </Heading>
        <Text tone="quiet">Fourteen days of vegetarian cooking, one calm day at a time.</Text>
      </Stack>
      <NoticeNotes />
    </Page>
  );
}
