import { DOCUMENT_TYPE_LABELS, type HomeDocument, joinParts } from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentThumbnail } from './DocumentThumbnail';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useDocumentCaption } from '../../hooks/documents/useDocumentCaption';
import { RADIUS, SPACING } from '../../styles/theme';
import { IconButton } from '../buttons/IconButton';
import { ListRow } from '../data/ListRow';

interface DocumentRowProps {
  document: HomeDocument;
  onUnlink: () => void;
}

export function DocumentRow({ document, onUnlink }: DocumentRowProps): ReactElement {
  const navigation = useAppNavigation();
  const caption = useDocumentCaption(document);
  return (
    <ListRow
      leading={<DocumentThumbnail document={document} style={styles.thumbnail} />}
      title={document.title}
      subtitle={joinParts([DOCUMENT_TYPE_LABELS[document.type], caption.text])}
      trailingControl={
        <View style={styles.unlinkButton}>
          <IconButton
            icon="link-off"
            tone="muted"
            label={`Unlink ${document.title}`}
            onPress={onUnlink}
          />
        </View>
      }
      onPress={() => navigation.push('DocumentDetail', { documentId: document.id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: RADIUS.card },
  unlinkButton: { marginHorizontal: -SPACING.md },
});
