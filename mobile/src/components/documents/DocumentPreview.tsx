import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PageImage } from './PageImage';
import { PagePager, type PagePosition } from './PagePager';
import { PageStepper } from './PageStepper';
import { PageViewer } from './PageViewer';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

/** The pages at the top of a document's detail. Tapping one opens it at full screen. */
export function DocumentPreview({
  title,
  ...position
}: PagePosition & { title: string }): ReactElement {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <View style={styles.frame}>
        <PagePager
          {...position}
          renderPage={(page, index) => (
            <PageImage
              page={page}
              wrapImage={(image) => (
                <Touchable
                  aria-label={`Enlarge page ${index + 1}`}
                  onPress={() => setIsViewerOpen(true)}
                  style={styles.page}
                >
                  {image}
                  <View style={styles.zoomBadge}>
                    <IconTile icon="arrow-expand" tone="accent" size={32} isRound />
                  </View>
                </Touchable>
              )}
            />
          )}
        />
      </View>
      <PageStepper {...position} />
      {isViewerOpen && (
        <PageViewer {...position} title={title} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    aspectRatio: 1,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tones.muted.tint,
    overflow: 'hidden',
  },
  page: { flex: 1 },
  zoomBadge: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
