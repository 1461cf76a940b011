import type { ReactNode } from 'react';

import { LockedCard } from '../../components/LockedCard';
import { Page } from '../../components/Page';
import { Heading, Text } from '../../components/Text';
import { PREMIUM_TOOL } from '../../domain/access';
import { useIsLocked } from '../../hooks/useAccess';

export function RemindersGate({ children }: { children: ReactNode }) {
  const isLocked = useIsLocked();
  if (!isLocked(PREMIUM_TOOL)) return children;
  return (
    <Page>
      <Heading level={1}>Reminders</Heading>
      <LockedCard title="Reminders are locked">
        <Text>A nudge to start dinner or go shopping, on the days you choose.</Text>
      </LockedCard>
    </Page>
  );
}
