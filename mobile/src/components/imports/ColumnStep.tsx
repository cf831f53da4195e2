import {
  assignColumn,
  type ColumnMapping,
  formatCount,
  IMPORT_FIELDS,
  IMPORT_KIND_LABELS,
  IMPORT_KINDS,
  matchColumns,
  setDateOrder,
} from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { DateQuestionCard } from './DateQuestionCard';
import { StepScreen } from './StepScreen';
import type { ImportSource } from '../../hooks/imports/useCsvImport';
import { type ImportColumn, useImportColumns } from '../../hooks/imports/useImportColumns';
import { buildOptions } from '../../utils/options';
import { GroupedList } from '../data/GroupedList';
import { ListRow } from '../data/ListRow';
import { SummaryStrip } from '../data/SummaryStrip';
import { OptionSheet } from '../dialogs/OptionSheet';
import { FieldFrame } from '../form/FieldFrame';
import { ChoiceChips } from '../ui/ChipRow';
import { Notice } from '../ui/Notice';
import { TextBadge } from '../ui/TextBadge';

interface ColumnStepProps {
  source: ImportSource;
  errorMessage: string | null;
  onChange: (mapping: ColumnMapping) => void;
  onContinue: () => void;
}

const KIND_OPTIONS = buildOptions(IMPORT_KINDS, IMPORT_KIND_LABELS);
const IGNORED_COLUMN_LABEL = 'Don’t import';

export function ColumnStep({
  source,
  errorMessage,
  onChange,
  onContinue,
}: ColumnStepProps): ReactElement {
  const { fileName, table, mapping } = source;
  const { columns, dateQuestions, blockingMessage } = useImportColumns(source);
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const fields = IMPORT_FIELDS[mapping.kind];
  const matchedCount = columns.filter((column) => column.field).length;
  const noticeMessage = blockingMessage ?? errorMessage;

  return (
    <StepScreen
      title="Match columns"
      notice={
        noticeMessage !== null && (
          <Notice
            icon="alert-circle"
            tone={blockingMessage === null ? 'danger' : 'warning'}
            message={noticeMessage}
          />
        )
      }
      action={{ label: 'Preview', isDisabled: blockingMessage !== null, onPress: onContinue }}
    >
      <GroupedList
        groups={[
          {
            title: 'Columns',
            value: `${matchedCount} of ${columns.length} matched`,
            rows: columns,
          },
        ]}
        header={
          <>
            <SummaryStrip label={fileName} value={formatCount(table.rows.length, 'row')} />
            <FieldFrame label="Import as">
              <ChoiceChips
                label="Import as"
                options={KIND_OPTIONS}
                value={mapping.kind}
                onChange={(kind) => {
                  if (kind !== mapping.kind) onChange(matchColumns(table, kind));
                }}
                isWrapping
              />
            </FieldFrame>
            {dateQuestions.map((question) => (
              <DateQuestionCard
                key={question.columnIndex}
                question={question}
                order={mapping.dateOrders[question.columnIndex]}
                onChange={(order) => onChange(setDateOrder(mapping, question.columnIndex, order))}
              />
            ))}
          </>
        }
        renderRow={(column) => (
          <ListRow
            title={column.heading}
            subtitle={column.sampleText}
            value={
              <TextBadge
                label={column.field?.label ?? IGNORED_COLUMN_LABEL}
                tone={column.field ? 'accent' : 'muted'}
              />
            }
            hasChevron
            onPress={() => setEditedColumn(column)}
          />
        )}
      />
      {editedColumn && (
        <OptionSheet
          title={`Import “${editedColumn.heading}” as`}
          options={[
            { value: null, label: IGNORED_COLUMN_LABEL },
            ...fields.map(({ key, label }) => ({ value: key, label })),
          ]}
          value={editedColumn.field?.key ?? null}
          onChange={(fieldKey) => {
            const field = fields.find(({ key }) => key === fieldKey) ?? null;
            onChange(assignColumn(mapping, editedColumn.index, field));
          }}
          onDismiss={() => setEditedColumn(null)}
        />
      )}
    </StepScreen>
  );
}
