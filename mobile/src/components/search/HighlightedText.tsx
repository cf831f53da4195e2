import { splitAtMatches } from '@gable/domain';
import { createContext, type ReactElement, useContext } from 'react';
import { Text as NativeText } from 'react-native';

import { FONT_FAMILIES } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';

/** A context, so that a keystroke renders a row's highlights and not the row. */
export const SearchTermsContext = createContext<readonly string[]>([]);

/** Marks the occurrences of the search terms. It goes inside a `Text`, whose size it inherits. */
export function HighlightedText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const terms = useContext(SearchTermsContext);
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
