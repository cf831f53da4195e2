import type { HomeDocument } from '@gable/domain';
import type { ReactElement } from 'react';

import { Thumbnail, type ThumbnailProps } from './Thumbnail';
import { useDocumentPages } from '../../hooks/document-files/useDocumentPages';
import { usePageImage } from '../../hooks/document-files/usePageImage';
import { DOCUMENT_APPEARANCES } from '../../styles/appearance';

interface DocumentThumbnailProps extends Pick<ThumbnailProps, 'style' | 'iconSize' | 'appearance'> {
  document: HomeDocument;
}

/** A document's first page. */
export function DocumentThumbnail({ document, ...props }: DocumentThumbnailProps): ReactElement {
  const [firstPage] = useDocumentPages(document);
  const { uri } = usePageImage(firstPage, 'thumbnail');
  return (
    <Thumbnail
      uri={uri}
      appearance={DOCUMENT_APPEARANCES[document.type]}
      isCentered={document.type === 'photo'}
      {...props}
    />
  );
}
