import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface ScrollIntoView {
  scrollViewRef: RefObject<ScrollView | null>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** For a direct child of the scroll view. */
  onSectionLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Keeps a whole section visible while `isActive`. The platforms scroll only the focused input above
 * the keyboard, which on a small phone hides the error below it.
 */
export function useScrollIntoView(isActive: boolean): ScrollIntoView {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [section, setSection] = useState({ y: 0, height: 0 });
  const offset = Math.min(section.y, section.y + section.height - viewportHeight);

  useEffect(() => {
    if (isActive && offset > 0) {
      scrollViewRef.current?.scrollTo({ y: offset });
    }
  }, [isActive, offset]);

  return {
    scrollViewRef,
    onViewportLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onSectionLayout: event => setSection(event.nativeEvent.layout),
  };
}
