import { StyleSheet } from 'react-native';

import { Row } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { space } from '../../constants/layout';
import type { Section } from '../../domain/shopping/needs';
import { OWN_ITEMS_TITLE } from '../../domain/shopping/ownItems';
import { useCheckedCount } from '../../hooks/useNeeds';
import { useRecords } from '../../hooks/useRecords';

function ListHeading({ title, checked, total }: { title: string; checked: number; total: number }) {
  return (
    <Row spread wrap style={styles.heading}>
      <Heading size="subheading">{title}</Heading>
      {total > 0 && (
        <Text size="small" tone="quiet" style={styles.count}>
          {`${checked} of ${total}`}
        </Text>
      )}
    </Row>
  );
}

export function AisleHeading({ section: { title, needs } }: { section: Section }) {
  return <ListHeading title={title} checked={useCheckedCount(needs)} total={needs.length} />;
}

export function OwnItemsHeading() {
  const items = useRecords('ownItems');
  const checked = items.filter((item) => item.checked).length;
  return <ListHeading title={OWN_ITEMS_TITLE} checked={checked} total={items.length} />;
}

const styles = StyleSheet.create({
  heading: { paddingTop: 20, paddingBottom: space.xs },
  count: { textAlign: 'right' },
});
