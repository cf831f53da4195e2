import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Appearance, DOCUMENT_APPEARANCES } from '../../styles/appearance';
import { useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';

export interface ThumbnailProps {
  uri: string | null;
  /** Shown while there is no image. */
  appearance?: Appearance;
  iconSize?: number;
  /** By default the top of the image shows, where a page has its heading. */
  isCentered?: boolean;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** Decorative: the control around it carries the label. */
export function Thumbnail({
  uri,
  appearance = DOCUMENT_APPEARANCES.other,
  iconSize,
  isCentered = false,
  contentFit = 'cover',
  style,
}: ThumbnailProps): ReactElement {
  const backgroundColor = useAppTheme().tones[appearance.tone].tint;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      {uri === null ? (
        <Icon name={appearance.icon} tone={appearance.tone} size={iconSize} />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // A copy in the library's disk cache would outlive sign-out.
          cachePolicy="memory"
          contentFit={contentFit}
          contentPosition={isCentered ? 'center' : 'top'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
