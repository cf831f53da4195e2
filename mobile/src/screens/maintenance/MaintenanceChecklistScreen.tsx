import type { ReactElement } from 'react';

import { FilledButton } from '../../components/buttons/FilledButton';
import { Section } from '../../components/data/Section';
import { RecordListScreen } from '../../components/layout/RecordListScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ChecklistGrid } from '../../components/maintenance/ChecklistGrid';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useDiscardPrompt } from '../../hooks/form/useDiscardPrompt';
import { useChecklistSections } from '../../hooks/maintenance/useChecklistSections';
import { useToggledNames } from '../../hooks/maintenance/useToggledNames';

export function MaintenanceChecklistScreen(): ReactElement {
  const navigation = useAppNavigation();
  const sections = useChecklistSections();
  const [entryNames, toggleEntry] = useToggledNames();
  const hasSelection = entryNames.length > 0;

  // Without focus, this screen is closed only by the review screen, after it has saved.
  useDiscardPrompt(hasSelection, () => !navigation.isFocused());

  return (
    <RecordListScreen
      title="Suggested maintenance"
      isModal
      footer={
        <FilledButton
          label={hasSelection ? `Review ${entryNames.length} selected` : 'Review'}
          isDisabled={!hasSelection}
          onPress={() => navigation.navigate('MaintenanceReview', { entryNames })}
        />
      }
    >
      <ScrollContent>
        <Text tone="muted">
          Check off what you have. You’ll see the schedule before anything is added.
        </Text>
        {sections.map(([title, suggestions]) => (
          <Section key={title} title={title}>
            <ChecklistGrid
              suggestions={suggestions}
              selectedNames={entryNames}
              onToggle={toggleEntry}
            />
          </Section>
        ))}
      </ScrollContent>
    </RecordListScreen>
  );
}
