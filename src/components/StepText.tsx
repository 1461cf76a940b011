import type { ResolvedStep } from '../domain/resolveRecipe';
import { Strong, Text, type TextProps } from './Text';

/** A step with its amounts in bold. */
export function StepText({ step, size }: { step: ResolvedStep; size?: TextProps['size'] }) {
  return (
    <Text size={size}>
      {step.parts.map(({ text, measured }, index) =>
        // A number never ends a line without its unit.
        measured ? <Strong key={index}>{text.replace(/([\d¼⅓½⅔¾]) /g, '$1\u00a0')}</Strong> : text,
      )}
    </Text>
  );
}
