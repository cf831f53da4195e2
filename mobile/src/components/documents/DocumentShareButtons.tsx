import type { HomeDocument } from '@gable/domain';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/core/contexts';
import { useFileDownload } from '../../hooks/core/useFileDownload';
import { usePendingAction } from '../../hooks/core/usePendingAction';
import { useDocumentFileActions } from '../../hooks/document-files/useDocumentFileActions';
import type { DocumentPage } from '../../hooks/document-files/useDocumentPages';
import { useIsPdf } from '../../hooks/document-files/useIsPdf';
import { FilledButton } from '../buttons/FilledButton';
import { DownloadDialog } from '../dialogs/DownloadDialog';
import { Columns } from '../layout/Columns';
import { ActionErrorNotice } from '../ui/Notice';

interface DocumentShareButtonsProps {
  document: HomeDocument;
  pages: DocumentPage[];
  pageIndex: number;
}

/** Shares the original PDF, the page in view, or all pages of a scan as one PDF. */
export function DocumentShareButtons({
  document,
  pages,
  pageIndex,
}: DocumentShareButtonsProps): ReactElement | null {
  const { sharing } = useServices();
  const { getPageFile, getPdfFile } = useDocumentFileActions();
  const isPdf = useIsPdf(document);
  const download = useFileDownload();
  const page = pages[pageIndex];
  const shareAction = usePendingAction(async () => {
    if (isPdf) await sharing.shareFile(await getPdfFile(document), 'application/pdf');
    else if (page) await sharing.shareFile(await getPageFile(document, page.key), 'image/jpeg');
  });
  if (!isPdf && !page) return null;

  const hasSeveralPages = !isPdf && pages.length > 1;
  // The server's PDF would lack a page that it has refused.
  const canShareAllPages = hasSeveralPages && pages.every(({ status }) => status !== 'failed');
  const pageShareLabel = hasSeveralPages ? `Share page ${pageIndex + 1}` : 'Share';

  function shareAllPages(): void {
    download.startDownload({
      title: 'Making your PDF',
      path: `/documents/${document.id}/pages`,
      fileName: `${document.title}.pdf`,
    });
  }

  return (
    <>
      <Columns minScreenWidth={375}>
        {canShareAllPages && (
          <FilledButton
            variant="secondary"
            icon="file-multiple-outline"
            label="Share all"
            onPress={shareAllPages}
          />
        )}
        <FilledButton
          variant="secondary"
          icon="export-variant"
          label={isPdf ? 'Open or share PDF' : pageShareLabel}
          isPending={shareAction.isPending}
          onPress={shareAction.startAction}
        />
      </Columns>
      <ActionErrorNotice action={shareAction} />
      <DownloadDialog download={download} />
    </>
  );
}
