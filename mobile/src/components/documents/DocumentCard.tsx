import type { HomeDocument } from '@gable/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DocumentThumbnail } from './DocumentThumbnail';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useDocumentCaption } from '../../hooks/documents/useDocumentCaption';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function DocumentCard({ document }: { document: HomeDocument }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { text, icon, tone } = useDocumentCaption(document);
  return (
    <Touchable
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
      style={styles.card}
    >
      <DocumentThumbnail document={document} iconSize={40} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {document.title}
        </Text>
        <View style={styles.captionRow}>
          {icon && <Icon name={icon} tone={tone} size={14} />}
          <Text variant="caption" tone={tone} numberOfLines={2} style={styles.caption}>
            {text}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  thumbnail: { aspectRatio: 3 / 2, borderBottomWidth: 1, borderBottomColor: colors.border },
  texts: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  caption: { flexShrink: 1 },
}));
