import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Eyebrow } from '../../components/Eyebrow';
import { Stack } from '../../components/Stack';
import { StepText } from '../../components/StepText';
import { Strong, Text } from '../../components/Text';
import { corners, space } from '../../constants/layout';
import type { TypeSize } from '../../constants/typography';
import { useLayout } from '../../context/LayoutContext';
import type { ResolvedStep } from '../../domain/resolveRecipe';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles } from '../../hooks/useTheme';

interface StepCardProps {
  step: ResolvedStep;
  steps: readonly ResolvedStep[];
  /** What has no room to stay pinned, and scrolls with the step. */
  above?: ReactNode;
  below?: ReactNode;
}

/** About how much of the window each character of a step needs at the largest size, in points². */
const AREA_PER_CHARACTER = 1750;

/** The largest type in which a step can be read without scrolling, or without breaking its words. */
function useStepSize({ text }: ResolvedStep): TypeSize {
  const { width, height, largeText, wordWide } = useLayout();
  const crowding = (text.length * AREA_PER_CHARACTER) / (width * height);
  if (wordWide) return 'body';
  if (largeText || crowding > 1.4) return 'subheading';
  return crowding > 1 ? 'heading' : 'step';
}

export function StepCard({ step, steps, above, below }: StepCardProps) {
  const styles = useStyles();
  const { gutter, largeText, short } = useLayout();
  const scrollView = useRef<ScrollView>(null);
  const position = `Step ${step.order} of ${steps.length}`;
  const next = steps[step.order];
  const size = useStepSize(step);

  useAnnouncement(`${position}. ${step.text}`);
  useLayoutEffect(() => scrollView.current?.scrollTo({ y: 0, animated: false }), [step.order]);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      style={styles.card}
      contentContainerStyle={[styles.content, { padding: short ? space.m : gutter }]}
    >
      {above}
      <Stack role="status" gap="s" style={styles.step}>
        <Eyebrow heading label={position} />
        <StepText step={step} size={size} />
        {step.preparations.length > 0 && <Text tone="quiet">{step.preparations.join('\n')}</Text>}
      </Stack>
      {below}
      {next && (
        <View style={styles.glimpse}>
          <Text size="small" tone="quiet" numberOfLines={largeText ? 2 : 1}>
            <Strong>Then: </Strong>
            {next.text}
          </Text>
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...corners.step, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.s },
  step: { flexGrow: 1 },
  glimpse: { paddingTop: space.s, borderTopWidth: 1, borderColor: colors.rule },
}));
