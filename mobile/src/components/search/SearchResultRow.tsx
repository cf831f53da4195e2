import { findSnippet, foldText, type SearchResult } from '@gable/domain';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { HighlightedText } from './HighlightedText';
import { useOpenDestination } from '../../hooks/core/useOpenDestination';
import { useHomeState } from '../../hooks/core/useOpenHome';
import { summarizeResult } from '../../utils/searchLabels';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface SearchResultRowProps {
  result: SearchResult;
  terms: string[];
}

/** About what two lines show on a small phone. A match beyond it gets a snippet. */
const VISIBLE_TEXT_LENGTH = 44;

export function SearchResultRow({ result, terms }: SearchResultRowProps): ReactElement | null {
  const openDestination = useOpenDestination();
  const homeState = useHomeState((state) => state);
  const summary = summarizeResult(result, homeState);
  if (!summary) return null;

  const { id, table, title } = result;
  const visibleText = [title, summary.detail]
    .map((text) => foldText(text.slice(0, VISIBLE_TEXT_LENGTH)))
    .join('\n');
  const hiddenTerms = terms.filter((term) => !visibleText.includes(term));
  const snippet = findSnippet(result.listTexts(), hiddenTerms);

  function openResult(): void {
    Keyboard.dismiss();
    openDestination({ type: 'record', homeId: homeState.home.id, table, recordId: id });
  }

  return (
    <ListRow
      leading={<IconTile {...summary.appearance} />}
      title={<HighlightedText text={title} terms={terms} />}
      subtitle={summary.detail && <HighlightedText text={summary.detail} terms={terms} />}
      hasChevron
      onPress={openResult}
    >
      {snippet !== null && (
        <Text variant="detail" numberOfLines={2}>
          <HighlightedText text={snippet} terms={terms} />
        </Text>
      )}
    </ListRow>
  );
}
