import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// Overlays are drawn in the app's own view tree. React Native's Modal opens a separate window,
// which does not follow changes to FLAG_SECURE, cannot stack on iOS and would sit above the
// privacy overlay.

/** Back to front. Within a layer, the portal that mounted last is in front. */
const LAYERS = ['modal', 'toast', 'cover'] as const;

interface PortalContent {
  readonly layer: (typeof LAYERS)[number];
  readonly children: ReactNode;
  /** Whether everything behind the content is hidden from screen readers and from focus. */
  readonly isBlocking: boolean;
}

/** A Map keeps insertion order, also when a key's value is replaced. */
const usePortalStore = create<{ contentById: ReadonlyMap<string, PortalContent> }>(() => ({
  contentById: new Map(),
}));

function setPortalContent(id: string, content: PortalContent | null): void {
  const contentById = new Map(usePortalStore.getState().contentById);
  if (content) contentById.set(id, content);
  else contentById.delete(id);
  usePortalStore.setState({ contentById });
}

/**
 * Renders `children` in PortalHost, where only the contexts above the host are available.
 * They update one commit late, so keep a TextInput's value in a component among them: on a phone,
 * a late `value` is written back to the native input and moves the caret.
 */
export function Portal({
  layer = 'modal',
  isBlocking = layer !== 'toast',
  children,
}: Partial<PortalContent>): null {
  const id = useId();

  useLayoutEffect(() => {
    if (layer === 'modal') Keyboard.dismiss();
    return () => setPortalContent(id, null);
  }, [id, layer]);

  useLayoutEffect(() => {
    setPortalContent(id, { layer, isBlocking, children });
  }, [id, layer, isBlocking, children]);

  return null;
}

interface LayerViewProps {
  readonly isBlocked: boolean;
  readonly children: ReactNode;
}

function LayerView({ isBlocked, children }: LayerViewProps): ReactElement {
  // `inert` also removes the views from the keyboard focus order, where the renderer supports it.
  const blockingProps = { 'aria-hidden': isBlocked, inert: isBlocked };
  return (
    <View collapsable={false} style={styles.layer} {...blockingProps}>
      {children}
    </View>
  );
}

export function PortalHost({ children }: { readonly children: ReactNode }): ReactElement {
  const contentById = usePortalStore((state) => state.contentById);
  const portals = LAYERS.flatMap((layer) =>
    [...contentById].filter(([, content]) => content.layer === layer),
  );
  const frontBlockingIndex = portals.findLastIndex(([, content]) => content.isBlocking);

  return (
    <View style={styles.host}>
      <LayerView isBlocked={frontBlockingIndex >= 0}>{children}</LayerView>
      {portals.map(([id, content], index) => (
        <LayerView key={id} isBlocked={index < frontBlockingIndex}>
          {content.children}
        </LayerView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
