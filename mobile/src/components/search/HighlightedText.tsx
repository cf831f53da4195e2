import { splitAtMatches } from '@gable/domain';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { FONT_FAMILIES } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';

interface HighlightedTextProps {
  text: string;
  terms: readonly string[];
}

/** Marks the occurrences of `terms`. It goes inside a `Text`, whose size it inherits. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {splitAtMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  match: {
    fontFamily: FONT_FAMILIES.semiBold,
    color: tones.warning.text,
    backgroundColor: tones.warning.tint,
  },
}));
