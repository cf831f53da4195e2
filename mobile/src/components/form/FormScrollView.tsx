import {
  Children,
  createContext,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useRef,
} from 'react';
import { type HostInstance, ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../styles/theme';

export const ScrollToFieldContext = createContext<(field: HostInstance | null) => void>(() => {});

interface FormScrollViewProps {
  isCentered?: boolean;
  children: ReactNode;
}

/** Room for the label above a field and the error below it. */
const FIELD_MARGIN = 48;
/** These fill the space above the keyboard. The others mount while the form slides in. */
const FIRST_RENDER_CHILD_COUNT = 5;

/** The scrolling fields of a form. It keeps the focused field visible when the keyboard opens. */
export function FormScrollView({
  isCentered = false,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const activeFieldRef = useRef<HostInstance | null>(null);
  const childCount = useDeferredValue(Infinity, FIRST_RENDER_CHILD_COUNT);

  function scrollToField(field: HostInstance | null): void {
    activeFieldRef.current = field;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, fieldTop, _width, fieldHeight) => {
      const { top, height } = viewportRef.current;
      if (height === 0) return;
      const minTop = fieldTop + fieldHeight + FIELD_MARGIN - height;
      const maxTop = Math.max(fieldTop - FIELD_MARGIN, 0);
      const nextTop = Math.min(Math.max(top, minTop), maxTop);
      if (nextTop !== top) scrollViewRef.current?.scrollTo({ y: nextTop });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
        viewportRef.current.height = nativeEvent.layout.height;
        if (hasShrunk) scrollToField(activeFieldRef.current);
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, isCentered && styles.centeredContent]}
      >
        <ScrollToFieldContext value={scrollToField}>
          {Children.toArray(children).slice(0, childCount)}
        </ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
  centeredContent: { justifyContent: 'center' },
});
