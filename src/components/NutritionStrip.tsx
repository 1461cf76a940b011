import { View } from 'react-native';

import { corners, space } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { decimalText } from '../domain/amountText';
import { themedStyles } from '../hooks/useTheme';
import { Stack } from './Stack';
import { Text } from './Text';

interface NutritionStripProps {
  kcal: number | undefined;
  nutrients: readonly { name: string; grams: number | undefined }[];
  caption: string;
}

const MISSING = 'Not available';
const FIGURE_WIDTH = 54;

export function NutritionStrip({ kcal, nutrients, caption }: NutritionStripProps) {
  const styles = useStyles();
  const { cramped, fontScale, largeText, width } = useLayout();
  const inPairs = width / fontScale < 350 || largeText;
  return (
    <Stack gap="xs">
      <View style={[styles.strip, cramped && styles.stacked]}>
        <View accessible style={styles.energy}>
          <Text size={kcal === undefined ? 'small' : 'subheading'} face="bold" tone="onSelected">
            {kcal ?? MISSING}
          </Text>
          <Text size="caption" tone="onSelected">
            kcal
          </Text>
        </View>
        <View style={[styles.nutrients, !cramped && styles.beside]}>
          {nutrients.map(({ name, grams }) => (
            <View
              accessible
              key={name}
              style={[styles.figure, { flexBasis: inPairs ? '45%' : FIGURE_WIDTH }]}
            >
              {grams === undefined ? (
                <Text size="small">{MISSING}</Text>
              ) : (
                <Text size="subheading" face="bold">
                  {decimalText(grams)}
                  <Text size="small" face="bold">
                    {'\u00a0g'}
                  </Text>
                </Text>
              )}
              <Text size="caption">{name}</Text>
            </View>
          ))}
        </View>
      </View>
      <Text size="caption" tone="quiet">
        {caption}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', gap: space.xxs },
  stacked: { flexDirection: 'column' },
  energy: {
    minWidth: 76,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.s,
    borderRadius: 56,
    backgroundColor: colors.selected,
  },
  nutrients: {
    ...corners.strip,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    padding: space.xxs,
    backgroundColor: colors.card,
  },
  beside: { flex: 1 },
  figure: { flexGrow: 1, alignItems: 'center', paddingVertical: space.xs },
}));
