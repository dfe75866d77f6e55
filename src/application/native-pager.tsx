import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView, { type PagerViewOnPageSelectedEvent } from 'react-native-pager-view';

import type { PagerProps } from '@/shared/contexts/platform-context';

/** Makes the uncontrolled react-native-pager-view follow `pageIndex`. */
export function NativePager(props: PagerProps): ReactElement {
  const { pageIndex, onPageIndexChange, isScrollEnabled = true, style, children } = props;
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndexRef = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex === nativePageIndexRef.current) return;
    nativePageIndexRef.current = pageIndex;
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  // The native view also reports its initial page and the result of setPage().
  function handlePageSelected({ nativeEvent }: PagerViewOnPageSelectedEvent): void {
    if (nativeEvent.position === nativePageIndexRef.current) return;
    nativePageIndexRef.current = nativeEvent.position;
    onPageIndexChange(nativeEvent.position);
  }

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      scrollEnabled={isScrollEnabled}
      onPageSelected={handlePageSelected}
      style={style}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false} style={styles.page}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

// The pager positions its children itself, so `flex: 1` has no effect on them.
const styles = StyleSheet.create({ page: { width: '100%', height: '100%' } });
