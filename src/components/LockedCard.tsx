import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { ColorRole } from '../constants/colors';
import { Button } from './Button';
import { Icon } from './Icon';
import { Note } from './Note';
import { Row } from './Stack';
import { Heading, Text } from './Text';

interface LockedCardProps {
  title: string;
  ground?: ColorRole;
  children?: ReactNode;
}

/** Stands where something locked would be, with the way to unlock it. */
export function LockedCard({ title, ground = 'card', children }: LockedCardProps) {
  const navigation = useNavigation();
  return (
    <Note ground={ground}>
      <Row gap="xs" wrap>
        <Icon glyph={Lock} />
        <Heading size="subheading">{title}</Heading>
      </Row>
      {children}
      <Text size="small" tone="quiet">
        One purchase opens the whole reset. It is not a subscription.
      </Text>
      <Button label="Unlock" onPress={() => navigation.navigate('Premium')} />
    </Note>
  );
}
