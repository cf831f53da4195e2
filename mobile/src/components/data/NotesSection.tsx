import type { ReactElement } from 'react';

import { Card } from './Card';
import { Section } from './Section';
import { Text } from '../ui/Text';

export function NotesSection({ notes }: { notes: string | null }): ReactElement | null {
  if (!notes) return null;
  return (
    <Section title="Notes">
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
    </Section>
  );
}
