import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../services/device/imageProcessor';

/** A view's size, null until its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
