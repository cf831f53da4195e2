import type { ReactElement } from 'react';

import { ProgressDialog } from '../../components/dialogs/ProgressDialog';
import { ColumnStep } from '../../components/imports/ColumnStep';
import { FileStep } from '../../components/imports/FileStep';
import { PreviewStep } from '../../components/imports/PreviewStep';
import { useCsvImport } from '../../hooks/imports/useCsvImport';

export function CsvImportScreen(): ReactElement {
  const { step, task, pickFile, showColumns, showPreview, confirmImport } = useCsvImport();

  return (
    <>
      {step.name === 'file' && <FileStep errorMessage={task.errorMessage} onPickFile={pickFile} />}
      {step.name === 'columns' && (
        <ColumnStep
          source={step.source}
          errorMessage={task.errorMessage}
          onChange={(mapping) => showColumns({ ...step.source, mapping })}
          onContinue={() => showPreview(step.source)}
        />
      )}
      {step.name === 'preview' && (
        <PreviewStep
          kind={step.source.mapping.kind}
          preview={step.preview}
          onConfirm={() => confirmImport(step.source, step.preview)}
        />
      )}
      <ProgressDialog icon="table-arrow-down" task={task} />
    </>
  );
}
