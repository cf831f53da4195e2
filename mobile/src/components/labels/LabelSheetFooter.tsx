import { formatCount, getLabelPosition, joinParts, LABELS_PER_PAGE } from '@gable/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelSheetDraft } from '../../hooks/labels/useLabelSheet';
import { SPACING } from '../../styles/theme';
import type { LabeledOption } from '../../utils/options';
import { FilledButton } from '../buttons/FilledButton';
import { TextButton } from '../buttons/TextButton';
import { DownloadDialog } from '../dialogs/DownloadDialog';
import { OptionSheet } from '../dialogs/OptionSheet';
import { Text } from '../ui/Text';

const START_OPTIONS = Array.from(
  { length: LABELS_PER_PAGE },
  (_, labelIndex): LabeledOption<number> => {
    const { rowIndex, columnIndex } = getLabelPosition(labelIndex);
    return {
      value: labelIndex,
      label: `Label ${labelIndex + 1} · row ${rowIndex + 1}, column ${columnIndex + 1}`,
    };
  },
);

export function LabelSheetFooter({ sheet }: { sheet: LabelSheetDraft }): ReactElement {
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);
  const isEmpty = sheet.labelCount === 0;

  return (
    <>
      <View style={styles.summary}>
        <Text variant="label" aria-live="polite">
          {isEmpty
            ? 'Nothing selected'
            : joinParts([
                formatCount(sheet.labelCount, 'label'),
                formatCount(sheet.pageCount, 'page'),
              ])}
        </Text>
        <TextButton
          label={`Start at label ${sheet.usedLabelCount + 1}`}
          trailingIcon="chevron-down"
          onPress={() => setIsStartSheetOpen(true)}
        />
      </View>
      <FilledButton
        icon="export-variant"
        label="Share PDF"
        isDisabled={isEmpty}
        onPress={sheet.shareSheet}
      />
      {isStartSheetOpen && (
        <OptionSheet
          title="First unused label on your sheet"
          options={START_OPTIONS}
          value={sheet.usedLabelCount}
          onChange={sheet.setUsedLabelCount}
          onDismiss={() => setIsStartSheetOpen(false)}
        />
      )}
      <DownloadDialog download={sheet.download} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
});
