import type { ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { LoadingState } from '../../components/data/LoadingState';
import { Section } from '../../components/data/Section';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ChecklistGrid } from '../../components/maintenance/ChecklistGrid';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useIsHomeLoading } from '../../hooks/core/useOpenHome';
import { useChecklistSections } from '../../hooks/maintenance/useChecklistSections';
import { useToggledNames } from '../../hooks/maintenance/useToggledNames';

export function MaintenanceChecklistScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isLoading = useIsHomeLoading();
  const sections = useChecklistSections();
  const [entryNames, toggleEntry] = useToggledNames();
  const hasSelection = entryNames.length > 0;

  return (
    <StackScreen
      title="Suggested maintenance"
      isModal
      footer={
        <Button
          label={hasSelection ? `Review ${entryNames.length} selected` : 'Review'}
          isDisabled={!hasSelection}
          onPress={() => navigation.navigate('MaintenanceReview', { entryNames })}
        />
      }
    >
      {isLoading ? (
        <LoadingState />
      ) : (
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
      )}
    </StackScreen>
  );
}
