import type { ColorRole } from '../constants/colors';
import { Section } from './Eyebrow';
import { Note } from './Note';
import { Text } from './Text';

interface TitledNoteProps {
  title: string;
  paragraphs: readonly string[];
  ground?: ColorRole;
}

export function TitledNote({ title, paragraphs, ground }: TitledNoteProps) {
  return (
    <Section title={title}>
      <Note ground={ground}>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} size="small">
            {paragraph}
          </Text>
        ))}
      </Note>
    </Section>
  );
}
