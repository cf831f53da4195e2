import { findLiveRecord, LABELS_PER_PAGE, type LabelSheet, MAX_LABEL_COUNT } from '@gable/domain';
import { useState } from 'react';

import { useFeedback } from '../core/contexts';
import { type FileDownload, useFileDownload } from '../core/useFileDownload';
import { useHome, useRecordMap } from '../core/useOpenHome';

export interface LabelSheetDraft extends LabelSheet {
  labelCount: number;
  pageCount: number;
  isSelected: (recordId: string) => boolean;
  setSelected: (recordIds: string[], isSelected: boolean) => void;
  setUsedLabelCount: (usedLabelCount: number) => void;
  download: FileDownload;
  shareSheet: () => void;
}

/** The items and tasks chosen for labels, in the order of choice. A deleted record drops out. */
export function useLabelSheet(initialIds: string[]): LabelSheetDraft {
  const home = useHome();
  const items = useRecordMap('items');
  const tasks = useRecordMap('tasks');
  const { showSnackbar } = useFeedback();
  const download = useFileDownload();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set(initialIds));
  const [usedLabelCount, setUsedLabelCount] = useState(0);

  const sheet: LabelSheet = {
    itemIds: [...selectedIds].filter((recordId) => findLiveRecord(items, recordId)),
    taskIds: [...selectedIds].filter((recordId) => findLiveRecord(tasks, recordId)),
    usedLabelCount,
  };
  const labelCount = sheet.itemIds.length + sheet.taskIds.length;

  function setSelected(recordIds: string[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const recordId of recordIds) {
      if (isSelected) nextIds.add(recordId);
      else nextIds.delete(recordId);
    }
    if (nextIds.size > MAX_LABEL_COUNT) {
      showSnackbar(`One PDF can have up to ${MAX_LABEL_COUNT} labels.`);
    }
    setSelectedIds(new Set([...nextIds].slice(0, MAX_LABEL_COUNT)));
  }

  return {
    ...sheet,
    labelCount,
    pageCount: Math.ceil((usedLabelCount + labelCount) / LABELS_PER_PAGE),
    isSelected: (recordId) => selectedIds.has(recordId),
    setSelected,
    setUsedLabelCount,
    download,
    shareSheet: () =>
      download.startDownload({
        title: 'Making your labels',
        path: `/homes/${home.id}/labels`,
        body: sheet,
        fileName: `${home.name} labels.pdf`,
      }),
  };
}
