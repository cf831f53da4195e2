import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { DocumentPage } from '../../hooks/document-files/useDocumentPages';
import { usePageImage } from '../../hooks/document-files/usePageImage';
import { SPACING } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';
import { TextButton } from '../buttons/TextButton';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface PageImageProps {
  page: DocumentPage;
  /** Makes the loaded image pressable or zoomable. */
  wrapImage: (image: ReactElement) => ReactElement;
}

/** A whole page at full resolution, or its loading or error state. */
export function PageImage({ page, wrapImage }: PageImageProps): ReactElement {
  const { colors } = useAppTheme();
  const { uri, errorMessage, retryLoad } = usePageImage(page, 'full');
  if (uri !== null) {
    return wrapImage(
      <View aria-hidden style={styles.fill}>
        {/* Downscaling to the view's size would blur a zoomed page. */}
        <Image
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          style={styles.fill}
        />
      </View>,
    );
  }
  return (
    <View style={styles.status}>
      {errorMessage ? (
        <>
          <Icon name="image-off-outline" size={40} />
          <Text tone="muted" isCentered>
            {errorMessage}
          </Text>
          <TextButton
            label="Retry"
            accessibilityLabel="Retry loading the page"
            onPress={retryLoad}
          />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading page" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'none' },
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
});
