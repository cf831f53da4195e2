import { formatInteger, MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHome, useIsHomeLoading } from '../../hooks/core/useOpenHome';
import { SPACING } from '../../styles/theme';
import { FilledButton } from '../buttons/FilledButton';
import { RowCard } from '../data/Card';
import { ListRow } from '../data/ListRow';
import { LoadingState } from '../data/LoadingState';
import { Section } from '../data/Section';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { StackHeader } from '../layout/StackHeader';
import { IconTile } from '../ui/IconTile';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface FileStepProps {
  errorMessage: string | null;
  onPickFile: () => void;
}

export function FileStep({ errorMessage, onPickFile }: FileStepProps): ReactElement {
  const home = useHome();
  // Rows can be recognized as already there only once all of the home's records are on the phone.
  const isLoading = useIsHomeLoading();
  const header = <StackHeader title="Import" isModal />;

  if (isLoading) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <FilledButton icon="folder-open-outline" label="Choose a CSV file" onPress={onPickFile} />
        </>
      }
    >
      <ScrollContent>
        <View style={styles.introduction}>
          <IconTile icon="table-arrow-down" tone="accent" size={72} isRound />
          <Text role="heading" variant="subtitle" isCentered>
            Bring in a spreadsheet
          </Text>
          <Text tone="muted" isCentered>
            Add items, expenses or service history to {home.name}. You’ll see a preview before
            anything is saved.
          </Text>
        </View>
        <Section title="Files that work">
          <RowCard>
            <ListRow
              leading={<IconTile icon="table-large" tone="success" />}
              title="Your own spreadsheet"
              subtitle="Saved as CSV from Excel, Numbers or Google Sheets"
            />
            <ListRow
              leading={<IconTile icon="swap-horizontal" tone="purple" />}
              title="Homebox or LubeLogger"
              subtitle="Their CSV exports, as they are"
            />
            <ListRow
              leading={<IconTile icon="home-roof" tone="accent" />}
              title="Gable"
              subtitle="A spreadsheet from an export"
            />
          </RowCard>
          <Text variant="detail" tone="muted">
            Up to {formatInteger(MAX_CSV_ROW_COUNT)} rows and {MAX_CSV_MEGABYTES} MB. Importing the
            same file twice adds nothing.
          </Text>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
});
