import { truncateText } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { TextButton } from '../buttons/TextButton';
import { Card } from '../data/Card';
import { Section } from '../data/Section';
import { Text } from '../ui/Text';

const INITIAL_LENGTH = 600;
/** Laying out a manual's 100,000 characters at once would stall the screen. */
const LENGTH_STEP = 10_000;

export function DocumentText({ text }: { text: string }): ReactElement | null {
  const [visibleLength, setVisibleLength] = useState(INITIAL_LENGTH);
  if (text === '') return null;
  return (
    <Section title="Text">
      <Card>
        <Text variant="detail" selectable>
          {truncateText(text, visibleLength).trim()}
        </Text>
        {text.length > visibleLength && (
          <TextButton
            label="Show more text"
            trailingIcon="chevron-down"
            onPress={() => setVisibleLength(visibleLength + LENGTH_STEP)}
          />
        )}
      </Card>
    </Section>
  );
}
