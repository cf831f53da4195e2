import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompact } from '../../hooks/core/useIsCompact';
import { SPACING } from '../../styles/theme';

interface ColumnsProps {
  /** The relative width of each child. The default is equal widths. */
  weights?: number[];
  gap?: number;
  /** The children stack when the screen, measured in unscaled text, is narrower than this. */
  minScreenWidth?: number;
  children: ReactNode;
}

/** Buttons, fields or tiles side by side. */
export function Columns({
  weights = [],
  gap = SPACING.sm,
  minScreenWidth,
  children,
}: ColumnsProps): ReactElement {
  const isStacked = useIsCompact(minScreenWidth);
  return (
    <View style={{ flexDirection: isStacked ? 'column' : 'row', gap }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={!isStacked && { flex: weights[index] ?? 1 }}>
            {child}
          </View>
        ))}
    </View>
  );
}
