import {
  assertCsvSize,
  type ColumnMapping,
  type CsvTable,
  type ImportPreview,
  matchColumns,
  readCsvTable,
  suggestImportKind,
} from '@gable/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { computePreview, saveEditsInChunks } from '../../services/imports/importSteps';
import { formatImportCount } from '../../utils/importLabels';
import { useFeedback, useServices } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';
import {
  type CancelableTask,
  type TaskContext,
  useCancelableTask,
} from '../core/useCancelableTask';
import { useHomeState } from '../core/useOpenHome';
import { useSaveEdits } from '../core/useRecordActions';

/** A file that was read, and how to import it. */
export interface ImportSource {
  fileName: string;
  table: CsvTable;
  mapping: ColumnMapping;
}

type ImportStep =
  | { name: 'file' }
  | { name: 'columns'; source: ImportSource }
  | { name: 'preview'; source: ImportSource; preview: ImportPreview };

interface CsvImport {
  step: ImportStep;
  task: CancelableTask;
  pickFile: () => void;
  showColumns: (source: ImportSource) => void;
  showPreview: (source: ImportSource) => void;
  confirmImport: (source: ImportSource, preview: ImportPreview) => void;
}

/** The steps of an import. Going back returns to the previous step before it leaves the screen. */
export function useCsvImport(): CsvImport {
  const navigation = useAppNavigation();
  const { documentPicker } = useServices();
  const { showSnackbar } = useFeedback();
  const homeState = useHomeState((state) => state);
  const saveEdits = useSaveEdits();
  const task = useCancelableTask();
  const [step, setStep] = useState<ImportStep>({ name: 'file' });
  const isImportedRef = useRef(false);
  const showColumns = (source: ImportSource): void => setStep({ name: 'columns', source });

  usePreventRemove(step.name !== 'file', ({ data }) => {
    if (isImportedRef.current) navigation.dispatch(data.action);
    else if (step.name === 'preview') showColumns(step.source);
    else setStep({ name: 'file' });
  });

  async function readFile({ signal, setProgress }: TaskContext): Promise<void> {
    const file = await documentPicker.pickFile('csv');
    if (!file) return;
    try {
      assertCsvSize(file.byteCount);
      setProgress({ title: 'Reading your file', message: file.name });
      const table = readCsvTable(await file.readBytes());
      const mapping = matchColumns(table, suggestImportKind(table));
      if (!signal.aborted) showColumns({ fileName: file.name, table, mapping });
    } finally {
      file.deleteCopy();
    }
  }

  async function checkRows(source: ImportSource, context: TaskContext): Promise<void> {
    const preview = await computePreview(source.table, source.mapping, homeState, {
      signal: context.signal,
      onProgress: (fraction) =>
        context.setProgress({ title: 'Checking rows', message: 'Nothing is saved yet.', fraction }),
    });
    if (preview) setStep({ name: 'preview', source, preview });
  }

  async function saveRows(
    source: ImportSource,
    preview: ImportPreview,
    { signal, setProgress }: TaskContext,
  ): Promise<void> {
    const countText = formatImportCount(preview.newRows.length, source.mapping.kind);
    try {
      isImportedRef.current = await saveEditsInChunks(preview.edits, saveEdits, {
        signal,
        onProgress: (fraction) =>
          setProgress({
            title: `Importing ${countText}`,
            message: `${Math.round(fraction * 100)}% saved`,
            fraction,
          }),
      });
    } finally {
      // A partial save outdates the preview.
      if (!isImportedRef.current) showColumns(source);
    }
    if (isImportedRef.current) {
      navigation.goBack();
      showSnackbar(preview.newRows.length > 0 ? `Imported ${countText}` : 'Nothing was added');
    } else {
      showSnackbar('Import stopped. The rows saved so far stay; preview again to add the rest.');
    }
  }

  return {
    step,
    task,
    pickFile: () => task.startTask(readFile),
    showColumns,
    showPreview: (source) => task.startTask((context) => checkRows(source, context)),
    confirmImport: (source, preview) => {
      // A second tap can arrive while the screen closes.
      if (!isImportedRef.current) task.startTask((context) => saveRows(source, preview, context));
    },
  };
}
