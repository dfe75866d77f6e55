import { useRef, useState, type CSSProperties, type PointerEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagerProps } from '@/shared/contexts/platform-context';

const DRAG_THRESHOLD_PIXELS = 10;
const PAGE_CHANGE_THRESHOLD_PIXELS = 50;

/** A pager that follows a horizontal drag of the mouse or of one finger. */
export function BrowserPager(props: PagerProps): ReactElement {
  const { pageIndex, onPageIndexChange, isScrollEnabled = true, style, children } = props;
  const [dragOffset, setDragOffset] = useState(0);
  const startXRef = useRef<number | null>(null);
  const hasDraggedRef = useRef(false);

  function cancelDrag(): void {
    startXRef.current = null;
    setDragOffset(0);
  }

  function handlePointerDown(event: PointerEvent): void {
    cancelDrag();
    hasDraggedRef.current = false;
    if (isScrollEnabled && event.isPrimary) startXRef.current = event.clientX;
  }

  function handlePointerMove(event: PointerEvent): void {
    if (startXRef.current === null) return;
    const offset = event.clientX - startXRef.current;
    hasDraggedRef.current ||= Math.abs(offset) > DRAG_THRESHOLD_PIXELS;
    if (hasDraggedRef.current) setDragOffset(offset);
  }

  function handlePointerUp(event: PointerEvent): void {
    if (startXRef.current === null) return;
    const offset = event.clientX - startXRef.current;
    const nextIndex = pageIndex - Math.sign(offset);
    cancelDrag();
    if (Math.abs(offset) > PAGE_CHANGE_THRESHOLD_PIXELS && children[nextIndex]) {
      onPageIndexChange(nextIndex);
    }
  }

  const trackPosition: CSSProperties = {
    transform: `translateX(calc(${-pageIndex * 100}% + ${dragOffset}px))`,
    transition: dragOffset === 0 ? 'transform 240ms ease-out' : 'none',
  };

  return (
    <View style={style}>
      <div
        style={viewportStyle}
        onPointerDownCapture={handlePointerDown}
        onPointerMoveCapture={handlePointerMove}
        onPointerUpCapture={handlePointerUp}
        onPointerCancelCapture={cancelDrag}
        onPointerLeave={handlePointerUp}
        onDragStart={(event) => event.preventDefault()}
        onClickCapture={(event) => hasDraggedRef.current && event.stopPropagation()}
      >
        <div style={{ ...trackStyle, ...trackPosition }}>
          {children.map((page, index) => (
            <View key={page.key} aria-hidden={index !== pageIndex} style={styles.page}>
              {page}
            </View>
          ))}
        </div>
      </div>
    </View>
  );
}

const viewportStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'pan-y',
  userSelect: 'none',
};
const trackStyle: CSSProperties = { display: 'flex', height: '100%' };
const styles = StyleSheet.create({ page: { width: '100%', height: '100%', overflow: 'hidden' } });
