import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CropHandle } from './CropHandle';
import type { LocalImage, Size } from '../../services/device/imageProcessor';
import {
  type CropCorner,
  type CropRect,
  type CropSelection,
  fitSize,
  moveCorner,
  rotateSize,
} from '../../services/scan/cropGeometry';
import { SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';

interface CropEditorProps {
  photo: LocalImage;
  bounds: Size;
  selection: CropSelection;
  onChange: (rect: CropRect) => void;
}

const CORNERS: CropCorner[] = [
  { yEdge: 'top', xEdge: 'left' },
  { yEdge: 'top', xEdge: 'right' },
  { yEdge: 'bottom', xEdge: 'left' },
  { yEdge: 'bottom', xEdge: 'right' },
];
/** Keeps the handles clear of the system's back gesture at the screen's edges. */
const MARGIN = SPACING.xxxl;

export function CropEditor({ photo, bounds, selection, onChange }: CropEditorProps): ReactElement {
  const styles = useStyles();
  const [draggedRect, setDraggedRect] = useState<CropRect | null>(null);
  const rect = draggedRect ?? selection.rect;
  const { rotationDegrees } = selection;
  const { width, height } = fitSize(rotateSize(photo, rotationDegrees), {
    width: bounds.width - 2 * MARGIN,
    height: bounds.height - 2 * MARGIN,
  });
  const left = (bounds.width - width) / 2;
  const top = (bounds.height - height) / 2;

  function computeRect(corner: CropCorner, translationX: number, translationY: number): CropRect {
    return moveCorner(selection.rect, corner, translationX / width, translationY / height);
  }

  return (
    <>
      <View style={[styles.photoFrame, { left, top, width, height }]}>
        <Image
          source={{ uri: photo.uri }}
          accessibilityLabel="Photo to crop"
          cachePolicy="none"
          style={{
            ...rotateSize({ width, height }, rotationDegrees),
            transform: [{ rotate: `${rotationDegrees}deg` }],
          }}
        />
        {/* The four borders dim what the crop removes. */}
        <View
          style={[
            styles.mask,
            {
              borderLeftWidth: rect.left * width,
              borderTopWidth: rect.top * height,
              borderRightWidth: (1 - rect.right) * width,
              borderBottomWidth: (1 - rect.bottom) * height,
            },
          ]}
        >
          <View style={styles.outline} />
        </View>
      </View>
      {CORNERS.map((corner) => (
        <CropHandle
          key={`${corner.yEdge} ${corner.xEdge}`}
          corner={corner}
          x={left + rect[corner.xEdge] * width}
          y={top + rect[corner.yEdge] * height}
          insetFraction={corner.xEdge === 'left' ? rect.left : 1 - rect.right}
          onDrag={(x, y) => setDraggedRect(computeRect(corner, x, y))}
          onDragEnd={(x, y) => {
            onChange(computeRect(corner, x, y));
            setDraggedRect(null);
          }}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photoFrame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  mask: { position: 'absolute', inset: 0, borderColor: colors.backdrop },
  outline: { flex: 1, borderWidth: 2, borderColor: colors.primary },
}));
