import { findSnippet, foldText, type SearchResult } from '@gable/domain';
import { type ReactElement, useContext } from 'react';
import { Keyboard } from 'react-native';

import { HighlightedText, SearchTermsContext } from './HighlightedText';
import { useOpenDestination } from '../../hooks/core/useOpenDestination';
import { useHomeState } from '../../hooks/core/useOpenHome';
import { summarizeResult } from '../../utils/searchLabels';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface SearchResultRowProps {
  result: SearchResult;
}

/** About what two lines show on a small phone. A match beyond it gets a snippet. */
const VISIBLE_TEXT_LENGTH = 44;

export function SearchResultRow({ result }: SearchResultRowProps): ReactElement | null {
  const openDestination = useOpenDestination();
  const homeState = useHomeState((state) => state);
  const summary = summarizeResult(result, homeState);
  if (!summary) return null;

  const { id, table, title } = result;

  function openResult(): void {
    Keyboard.dismiss();
    openDestination({ type: 'record', homeId: homeState.home.id, table, recordId: id });
  }

  return (
    <ListRow
      leading={<IconTile {...summary.appearance} />}
      title={<HighlightedText text={title} />}
      subtitle={summary.detail && <HighlightedText text={summary.detail} />}
      hasChevron
      onPress={openResult}
    >
      <ResultSnippet result={result} detail={summary.detail} />
    </ListRow>
  );
}

/** Shows where a term occurs when neither the title nor `detail` does. */
function ResultSnippet({
  result,
  detail,
}: SearchResultRowProps & { detail: string }): ReactElement | null {
  const terms = useContext(SearchTermsContext);
  const visibleText = [result.title, detail]
    .map((text) => foldText(text.slice(0, VISIBLE_TEXT_LENGTH)))
    .join('\n');
  const hiddenTerms = terms.filter((term) => !visibleText.includes(term));
  const snippet = hiddenTerms.length > 0 ? findSnippet(result.listTexts(), hiddenTerms) : null;
  if (snippet === null) return null;

  return (
    <Text variant="detail" numberOfLines={2}>
      <HighlightedText text={snippet} />
    </Text>
  );
}
