import { Section } from '../../components/Eyebrow';
import { Note } from '../../components/Note';
import { Strong, Text } from '../../components/Text';

const ADVANCE_WORK = 'For tomorrow:';

export function PrepNotes({ notes }: { notes: readonly string[] }) {
  return (
    <Section title="Prep notes">
      <Note>
        {notes.map((note) => (
          <Text key={note}>
            {note.startsWith(ADVANCE_WORK) && <Strong>{ADVANCE_WORK}</Strong>}
            {note.replace(ADVANCE_WORK, '')}
          </Text>
        ))}
      </Note>
    </Section>
  );
}
