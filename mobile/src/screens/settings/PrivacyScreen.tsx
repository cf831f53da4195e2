import { PRIVACY_SECTIONS } from '@gable/domain';
import type { ReactElement } from 'react';

import { FilledButton } from '../../components/buttons/FilledButton';
import { Section } from '../../components/data/Section';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../hooks/core/contexts';
import { useOpenLink } from '../../hooks/core/useOpenLink';

export function PrivacyScreen(): ReactElement {
  const { baseUrl } = useServices().apiTransport;
  const openLink = useOpenLink();

  return (
    <StackScreen title="Privacy">
      <ScrollContent>
        {PRIVACY_SECTIONS.map(({ title, paragraphs }) => (
          <Section key={title} title={title}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} tone="muted">
                {paragraph}
              </Text>
            ))}
          </Section>
        ))}
        <FilledButton
          variant="secondary"
          icon="open-in-new"
          label="Open in browser"
          onPress={() => openLink(`${baseUrl}/privacy`)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
