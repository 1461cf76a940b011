import { Page } from '../../components/Page';
import { Stack } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { TitledNote } from '../../components/TitledNote';
import { appVersion } from '../../services/appVersion';

export function AboutScreen() {
  return (
    <Page>
      <Stack>
        <Heading level={1} size="display" face="serif">
          Sorrel
        </Heading>
        <Text tone="quiet">{`Version ${appVersion}`}</Text>
      </Stack>
      <TitledNote
        title="What is stored"
        paragraphs={[
          'Your progress, settings, saved recipes, swaps, shopping checks and items, dishes under way, reminders and a note of your purchase. All of it stays on this phone, and goes when you delete the app.',
          'There is no account, advertising, tracking or analytics. Sorrel goes online only to ask your app store about Premium, which you can restore on a new phone.',
        ]}
      />
      <TitledNote
        title="Recipes and figures"
        paragraphs={[
          'The recipes and their allergen lists were written by an AI model. Neither a test kitchen nor a dietitian has checked them, so always read the labels on your food.',
          'Nutrition figures are estimates, from the US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory: USDA National Nutrient Database for Standard Reference, Release 28 (SR28), May 2016.',
        ]}
      />
      <TitledNote
        title="Fonts and icons"
        paragraphs={[
          'DM Sans, © 2014 The DM Sans Project Authors, and Playfair Display, © 2017 The Playfair Display Project Authors, are used under the SIL Open Font License 1.1.',
          'Icons are from Lucide, under the ISC License.',
        ]}
      />
    </Page>
  );
}
