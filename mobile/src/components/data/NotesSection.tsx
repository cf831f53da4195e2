import type { ReactElement } from 'react';

import { Card } from './Card';
import { Section } from './Section';
import { LinkedText } from '../ui/LinkedText';

export function NotesSection({ notes }: { notes: string | null }): ReactElement | null {
  if (!notes) return null;
  return (
    <Section title="Notes">
      <Card>
        <LinkedText text={notes} />
      </Card>
    </Section>
  );
}
