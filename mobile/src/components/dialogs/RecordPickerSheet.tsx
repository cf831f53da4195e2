import {
  createMatcher,
  foldText,
  MAX_NAME_LENGTH,
  parseSearchTerms,
  sortByText,
} from '@gable/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { usePendingAction } from '../../hooks/core/usePendingAction';
import type { Appearance } from '../../styles/appearance';
import { SPACING } from '../../styles/theme';
import { FilledButton } from '../buttons/FilledButton';
import { IconTile } from '../ui/IconTile';
import { ActionErrorNotice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

export interface RecordChoice {
  id: string;
  name: string;
  detail: string;
  appearance: Appearance;
}

/** What a picker lists, and how it adds to the list. */
export interface RecordChoiceSource {
  /** "item" or "contractor". */
  noun: string;
  choices: RecordChoice[];
  /** Saves a record with the typed name, and returns its id. */
  createRecord?: (name: string) => Promise<string>;
}

interface RecordPickerSheetProps {
  title: string;
  source: RecordChoiceSource;
  selectedIds: string[];
  /** Shows checkboxes and a Done button. `onSelect` then toggles. */
  isMultiple?: boolean;
  onSelect: (id: string) => void;
  onDismiss: () => void;
}

const choiceMatcher = createMatcher<RecordChoice>((choice) => [choice.name, choice.detail]);

/** A searchable list of records, in which a new one can be created by typing its name. */
export function RecordPickerSheet(props: RecordPickerSheetProps): ReactElement {
  return (
    <Sheet title={props.title} onDismiss={props.onDismiss} isTall>
      <ChoiceList {...props} />
    </Sheet>
  );
}

function ChoiceList({
  source,
  selectedIds,
  isMultiple = false,
  onSelect,
  onDismiss,
}: RecordPickerSheetProps): ReactElement {
  const { noun, choices, createRecord } = source;
  const [query, setQuery] = useState('');
  const sortedChoices = useMemo(() => sortByText(choices, (choice) => choice.name), [choices]);
  const terms = parseSearchTerms(query);
  const matches = sortedChoices.filter((choice) => choiceMatcher.isMatch(choice, terms));

  const newName = query.trim();
  const isNewName =
    newName !== '' &&
    newName.length <= MAX_NAME_LENGTH &&
    !matches.some((choice) => foldText(choice.name) === foldText(newName));
  const canCreate = isNewName && createRecord !== undefined;
  const creation = usePendingAction(async () => {
    if (createRecord) onSelect(await createRecord(newName));
  });
  const emptyMessage =
    createRecord && query === '' ? `Type a name to add your first ${noun}.` : `No ${noun}s found.`;

  return (
    <>
      <SearchField
        label={`Search ${noun}s`}
        placeholder={createRecord ? 'Search, or type a new name' : 'Search'}
        query={query}
        onChange={setQuery}
      />
      <ActionErrorNotice action={creation} />
      {canCreate && (
        <OptionRow
          role="button"
          label={`Add “${newName}”`}
          detail={`New ${noun}`}
          leading={<IconTile icon="plus" tone="accent" />}
          onPress={creation.startAction}
        />
      )}
      {!canCreate && matches.length === 0 && (
        <Text tone="muted" isCentered style={styles.emptyMessage}>
          {emptyMessage}
        </Text>
      )}
      <FlashList
        data={matches}
        keyExtractor={(choice) => choice.id}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: choice }) => (
          <OptionRow
            role={isMultiple ? 'checkbox' : 'radio'}
            label={choice.name}
            detail={choice.detail}
            leading={<IconTile {...choice.appearance} />}
            isSelected={selectedIds.includes(choice.id)}
            onPress={() => onSelect(choice.id)}
          />
        )}
      />
      {isMultiple && <FilledButton label="Done" onPress={onDismiss} />}
    </>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingVertical: SPACING.xxxl },
});
