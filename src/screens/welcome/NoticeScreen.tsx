import { NoticeNotes } from './NoticeNotes';
import { Page } from '../../components/Page';
import { Heading } from '../../components/Text';

export function NoticeScreen() {
  return (
    <Page ground="card">
      <Heading level={1}>Safety notice</Heading>
      <NoticeNotes />
    </Page>
  );
}
