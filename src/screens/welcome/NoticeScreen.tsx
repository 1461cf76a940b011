import { Page } from '../../components/Page';
import { Heading } from '../../components/Text';
import { NoticeNotes } from './NoticeNotes';

export function NoticeScreen() {
  return (
    <Page ground="card">
      <Heading level={1}>Safety notice</Heading>
      <NoticeNotes />
    </Page>
  );
}
