import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Content that overflows by less than this loses only its padding. */
const MIN_CLIPPED_HEIGHT = 8;

type ScrollHandlers = Pick<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'
>;

export interface ClippedEdges {
  isTopClipped: boolean;
  isBottomClipped: boolean;
}

/** Tracks where the content is cut off in the scroll view that receives `scrollHandlers`. */
export function useClippedEdges(): { edges: ClippedEdges; scrollHandlers: ScrollHandlers } {
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [isTopClipped, setIsTopClipped] = useState(false);
  const [isBottomClipped, setIsBottomClipped] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setIsTopClipped(offset > 0);
    setIsBottomClipped(contentHeight - offset - viewportHeight > MIN_CLIPPED_HEIGHT);
  }

  return {
    edges: { isTopClipped, isBottomClipped },
    scrollHandlers: {
      onLayout: event => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: event => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
      scrollEventThrottle: 16,
    },
  };
}
