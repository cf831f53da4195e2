import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { useOpenLink } from '../../hooks/core/useOpenLink';
import { splitTextByLinks } from '../../utils/textLinks';

/** Selectable text whose web addresses open in the browser. */
export function LinkedText({ text }: { text: string }): ReactElement {
  const openLink = useOpenLink();
  return (
    <Text selectable>
      {splitTextByLinks(text).map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            tone="accent"
            style={styles.link}
            onPress={() => openLink(url)}
          >
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
