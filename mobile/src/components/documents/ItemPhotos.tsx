import type { Item } from '@gable/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentThumbnail } from './DocumentThumbnail';
import { PictureTile, TileStrip } from './TileStrip';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useItemPhotos } from '../../hooks/documents/useItemDocuments';
import { useSaveItemPhoto } from '../../hooks/documents/useSaveItemPhoto';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { Section } from '../data/Section';
import { ItemTile } from '../items/ItemTile';
import { ScanModal } from '../scan/ScanModal';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The item's picture on its detail. Tapping it adds a photo. */
export function ItemPhotoButton({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const savePhoto = useSaveItemPhoto(item);
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <Touchable aria-label="Add photo" onPress={() => setIsScanning(true)} style={styles.button}>
        <ItemTile item={item} size={64} />
        <View style={styles.badge}>
          <Icon name="camera" size={14} color={colors.onPrimary} />
        </View>
      </Touchable>
      {isScanning && (
        <ScanModal
          title="Add photo"
          hint="Fit the whole item in view"
          onPages={(photos) => {
            setIsScanning(false);
            photos.forEach(savePhoto);
          }}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}

export function ItemPhotoSection({ itemId }: { itemId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const photos = useItemPhotos(itemId);
  if (photos.length === 0) return null;
  return (
    <Section title="Photos">
      <TileStrip>
        {photos.map((photo, index) => (
          <PictureTile
            key={photo.id}
            label={`Photo ${index + 1}`}
            onPress={() => navigation.push('DocumentDetail', { documentId: photo.id })}
          >
            <DocumentThumbnail document={photo} style={StyleSheet.absoluteFill} />
          </PictureTile>
        ))}
      </TileStrip>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { padding: SPACING.xs, margin: -SPACING.xs, borderRadius: RADIUS.card },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
