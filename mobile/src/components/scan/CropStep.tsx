import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CropEditor } from './CropEditor';
import { useLayoutSize } from '../../hooks/core/useLayoutSize';
import type { ScanSession } from '../../hooks/scan/useScanSession';
import type { LocalImage } from '../../services/device/imageProcessor';
import { FULL_SELECTION, rotateSelection } from '../../services/scan/cropGeometry';
import { FilledButton } from '../buttons/FilledButton';
import { Columns } from '../layout/Columns';
import { MediaScreen } from '../layout/MediaScreen';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface CropStepProps {
  photo: LocalImage;
  session: ScanSession;
}

export function CropStep({ photo, session }: CropStepProps): ReactElement {
  const [selection, setSelection] = useState(FULL_SELECTION);
  const [bounds, measureBounds] = useLayoutSize();
  const { pageCount, photoCount, isBusy } = session;
  const totalCount = pageCount + photoCount;
  const isLastPhoto = photoCount === 1;

  return (
    <MediaScreen
      title={totalCount > 1 ? `Crop page ${pageCount + 1} of ${totalCount}` : 'Crop'}
      onClose={session.discardPhoto}
      actions={[
        { icon: 'rotate-right', label: 'Rotate', onPress: () => setSelection(rotateSelection) },
      ]}
      footer={
        <>
          <ErrorNotice message={session.errorMessage} />
          <Columns>
            <FilledButton
              variant="secondary"
              icon={isLastPhoto ? 'camera-retake-outline' : 'close'}
              label={isLastPhoto ? 'Retake' : 'Skip photo'}
              isDisabled={isBusy}
              onPress={session.discardPhoto}
            />
            {isLastPhoto && session.canAddPage && (
              <FilledButton
                variant="secondary"
                icon="plus"
                label="Add page"
                isDisabled={isBusy}
                onPress={() => session.acceptPhoto(selection, false)}
              />
            )}
          </Columns>
          <FilledButton
            label={isLastPhoto ? 'Use photo' : 'Next photo'}
            isPending={isBusy}
            onPress={() => session.acceptPhoto(selection, isLastPhoto)}
          />
        </>
      }
    >
      <View onLayout={measureBounds} style={styles.editor}>
        {bounds && (
          <CropEditor
            photo={photo}
            bounds={bounds}
            selection={selection}
            onChange={(rect) => setSelection({ ...selection, rect })}
          />
        )}
      </View>
      <Text variant="detail" tone="muted" isCentered aria-live="polite">
        {isBusy ? 'Reading the photo…' : 'Drag the corners to crop.'}
      </Text>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
});
