import { type ReactElement, useEffect, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { useLayoutSize } from '../../hooks/core/useLayoutSize';
import type { DocumentPage } from '../../hooks/document-files/useDocumentPages';

export interface PagePosition {
  pages: DocumentPage[];
  pageIndex: number;
  onIndexChange: (pageIndex: number) => void;
}

interface PagePagerProps extends PagePosition {
  isScrollEnabled?: boolean;
  renderPage: (page: DocumentPage, pageIndex: number) => ReactElement;
}

/** Swipes between pages. Only the current page and its neighbors are mounted, to bound memory. */
export function PagePager({
  pages,
  pageIndex,
  onIndexChange,
  isScrollEnabled = true,
  renderPage,
}: PagePagerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledIndexRef = useRef(pageIndex);
  const [size, measureSize] = useLayoutSize();
  const width = size?.width ?? 0;

  // Follows a change of page that did not come from a swipe.
  useEffect(() => {
    if (scrolledIndexRef.current === pageIndex) return;
    scrolledIndexRef.current = pageIndex;
    scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false });
  }, [pageIndex, width]);

  function reportIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const scrolledIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (!pages[scrolledIndex] || scrolledIndex === scrolledIndexRef.current) return;
    scrolledIndexRef.current = scrolledIndex;
    onIndexChange(scrolledIndex);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={measureSize}
      onScroll={reportIndex}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false })
      }
      style={styles.pager}
    >
      {pages.map((page, index) => (
        <View key={page.key} style={{ width, height: size?.height }}>
          {Math.abs(index - pageIndex) <= 1 && renderPage(page, index)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
