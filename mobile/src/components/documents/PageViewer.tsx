import { type ReactElement, useState } from 'react';

import { PageImage } from './PageImage';
import { PagePager, type PagePosition } from './PagePager';
import { PageStepper } from './PageStepper';
import { MIN_ZOOM, STEP_ZOOM, ZoomView } from './ZoomView';
import { FullScreenModal } from '../layout/FullScreenModal';
import { MediaScreen } from '../layout/MediaScreen';

interface PageViewerProps extends PagePosition {
  title: string;
  onClose: () => void;
}

/** The pages at full screen. A zoomed page pans instead of turning. */
export function PageViewer({
  title,
  pages,
  pageIndex,
  onIndexChange,
  onClose,
}: PageViewerProps): ReactElement {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const isZoomed = zoom > MIN_ZOOM;
  const position: PagePosition = {
    pages,
    pageIndex,
    onIndexChange: (index) => {
      setZoom(MIN_ZOOM);
      onIndexChange(index);
    },
  };

  return (
    <FullScreenModal label={title} onRequestClose={onClose}>
      <MediaScreen
        title={title}
        onClose={onClose}
        actions={[
          isZoomed
            ? { icon: 'magnify-minus-outline', label: 'Zoom out', onPress: () => setZoom(MIN_ZOOM) }
            : { icon: 'magnify-plus-outline', label: 'Zoom in', onPress: () => setZoom(STEP_ZOOM) },
        ]}
        footer={<PageStepper {...position} />}
      >
        <PagePager
          {...position}
          isScrollEnabled={!isZoomed}
          renderPage={(page, index) => (
            <PageImage
              page={page}
              wrapImage={(image) => (
                <ZoomView
                  label={`Page ${index + 1}`}
                  zoom={index === pageIndex ? zoom : MIN_ZOOM}
                  onZoomChange={setZoom}
                >
                  {image}
                </ZoomView>
              )}
            />
          )}
        />
      </MediaScreen>
    </FullScreenModal>
  );
}
