import {
  formatAmount,
  formatCount,
  formatInteger,
  type ImportKind,
  type ImportPreview,
  sumValues,
} from '@gable/domain';
import { type ReactElement, useMemo, useState } from 'react';

import { ImportRow } from './ImportRow';
import { StepScreen } from './StepScreen';
import { useCurrency } from '../../hooks/core/useOpenHome';
import {
  describeIgnoredColumns,
  describeLinkedRecords,
  formatImportCount,
} from '../../utils/importLabels';
import { EmptyState, type EmptyStateProps } from '../data/EmptyState';
import { GroupedList } from '../data/GroupedList';
import { SummaryStrip } from '../data/SummaryStrip';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';

interface PreviewStepProps {
  kind: ImportKind;
  preview: ImportPreview;
  onConfirm: () => void;
}

const SEGMENTS = ['newRows', 'existingRows', 'rejectedRows'] as const;

type Segment = (typeof SEGMENTS)[number];

const SEGMENT_LABELS: Record<Segment, string> = {
  newRows: 'New',
  existingRows: 'In Gable',
  rejectedRows: 'Problems',
};

const EMPTY_STATES: Record<Segment, EmptyStateProps> = {
  newRows: {
    icon: 'table-check',
    title: 'Nothing new',
    message: 'Every row is already in Gable or has a problem.',
  },
  existingRows: {
    icon: 'table-search',
    title: 'No repeats',
    message: 'None of these rows is in Gable yet.',
  },
  rejectedRows: { icon: 'check', title: 'No problems', message: 'Every row could be read.' },
};

export function PreviewStep({ kind, preview, onConfirm }: PreviewStepProps): ReactElement {
  const [segment, setSegment] = useState<Segment>(
    SEGMENTS.find((name) => preview[name].length > 0) ?? 'newRows',
  );
  const groups = useMemo(
    () => [
      { title: '', rows: preview[segment].map((row) => ({ id: String(row.lineNumber), row })) },
    ],
    [preview, segment],
  );
  const newCount = preview.newRows.length;
  const existingCount = preview.existingRows.length;
  const rejectedCount = preview.rejectedRows.length;

  return (
    <StepScreen
      title="Review import"
      notice={
        rejectedCount > 0 && (
          <Notice
            icon="alert-circle"
            tone="warning"
            message={`${formatCount(rejectedCount, 'row')} will be left out. You can fix the file and import it again.`}
          />
        )
      }
      action={{
        label: newCount > 0 ? `Import ${formatImportCount(newCount, kind)}` : 'Done',
        onPress: onConfirm,
      }}
    >
      <GroupedList
        groups={groups}
        renderRow={({ row }) => <ImportRow row={row} />}
        emptyState={<EmptyState {...EMPTY_STATES[segment]} />}
        header={
          <>
            <SegmentedControl
              options={SEGMENTS.map((value) => ({
                value,
                label: `${SEGMENT_LABELS[value]} ${formatInteger(preview[value].length)}`,
              }))}
              value={segment}
              onChange={setSegment}
            />
            {segment === 'newRows' && newCount > 0 && (
              <NewRowSummary kind={kind} preview={preview} />
            )}
            {segment === 'existingRows' && existingCount > 0 && (
              <Notice
                icon="check-circle-outline"
                tone="success"
                message="These rows are already in Gable, and won’t be added again."
              />
            )}
          </>
        }
      />
    </StepScreen>
  );
}

function NewRowSummary({ kind, preview }: Omit<PreviewStepProps, 'onConfirm'>): ReactElement {
  const currency = useCurrency();
  const totalCents = sumValues(preview.newRows, (row) => row.amountCents);
  const linkedText = describeLinkedRecords(preview);
  return (
    <>
      <SummaryStrip
        label={formatImportCount(preview.newRows.length, kind)}
        value={totalCents > 0 ? formatAmount(totalCents, currency) : undefined}
      />
      {linkedText !== '' && (
        <Notice icon="link-variant" tone="info" message={`Also adds ${linkedText}.`} />
      )}
      {preview.ignoredHeadings.length > 0 && (
        <Notice
          icon="table-column-remove"
          tone="muted"
          message={`Columns left out: ${describeIgnoredColumns(preview)}`}
        />
      )}
    </>
  );
}
