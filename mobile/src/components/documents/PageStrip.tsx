import { MAX_PAGE_COUNT } from '@gable/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail, type ThumbnailProps } from './Thumbnail';
import { AddTile, PictureTile, TileStrip } from './TileStrip';
import { usePageImage } from '../../hooks/document-files/usePageImage';
import type { DraftPage, DraftPages } from '../../hooks/documents/useDraftPages';
import { RADIUS, SPACING } from '../../styles/theme';
import { ActionSheet } from '../dialogs/ActionSheet';
import { ScanModal } from '../scan/ScanModal';
import { Text } from '../ui/Text';
import { TextBadge } from '../ui/TextBadge';

interface PageStripProps {
  draftPages: DraftPages;
  onRetake: (index: number) => void;
}

/** The pages in the document form. Tapping one offers to move, retake or remove it. */
export function PageStrip({ draftPages, onRetake }: PageStripProps): ReactElement {
  const { pages, addScans, movePage, removePage } = draftPages;
  const [isScanning, setIsScanning] = useState(false);
  const [selectedPage, setSelectedPage] = useState<DraftPage | null>(null);
  const index = selectedPage ? pages.indexOf(selectedPage) : -1;
  const remainingCount = MAX_PAGE_COUNT - pages.length;

  return (
    <>
      <TileStrip>
        {pages.map((page, pageIndex) => (
          <PictureTile
            key={page.id}
            label={`Page ${pageIndex + 1}, move or remove`}
            onPress={() => setSelectedPage(page)}
          >
            <DraftPageThumbnail page={page} style={StyleSheet.absoluteFill} />
            <View style={styles.pageNumber}>
              <TextBadge label={String(pageIndex + 1)} tone="accent" />
            </View>
          </PictureTile>
        ))}
        {remainingCount > 0 && <AddTile label="Add page" onPress={() => setIsScanning(true)} />}
      </TileStrip>
      {remainingCount <= 0 && (
        <Text
          variant="detail"
          tone="muted"
        >{`A document can have up to ${MAX_PAGE_COUNT} pages.`}</Text>
      )}
      {selectedPage && (
        <ActionSheet
          title={`Page ${index + 1} of ${pages.length}`}
          actions={[
            index > 0 && {
              icon: 'arrow-left',
              label: 'Move earlier',
              onPress: () => movePage(index, index - 1),
            },
            index < pages.length - 1 && {
              icon: 'arrow-right',
              label: 'Move later',
              onPress: () => movePage(index, index + 1),
            },
            { icon: 'camera-retake-outline', label: 'Retake page', onPress: () => onRetake(index) },
            {
              icon: 'trash-can-outline',
              tone: 'danger',
              label: 'Remove page',
              onPress: () => removePage(index),
            },
          ]}
          onDismiss={() => setSelectedPage(null)}
        >
          <DraftPageThumbnail
            page={selectedPage}
            contentFit="contain"
            isCentered
            style={styles.preview}
          />
        </ActionSheet>
      )}
      {isScanning && (
        <ScanModal
          title="Add page"
          hint="Fit the whole page in view"
          maxPageCount={remainingCount}
          onPages={(scans) => {
            setIsScanning(false);
            addScans(scans);
          }}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}

function DraftPageThumbnail({
  page,
  ...props
}: { page: DraftPage } & Omit<ThumbnailProps, 'uri'>): ReactElement {
  const savedImage = usePageImage(page.savedPage, 'thumbnail');
  return <Thumbnail uri={page.scan?.uri ?? savedImage.uri} {...props} />;
}

const styles = StyleSheet.create({
  pageNumber: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
  preview: {
    height: 300,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
