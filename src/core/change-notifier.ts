/** 'drafts' means that only drafts changed; 'journal' means that any stored data may have. */
export type ChangeScope = 'drafts' | 'journal';

export interface ChangeNotifier {
  notifyChange(scope: ChangeScope): void;
  subscribe(listener: (scope: ChangeScope) => void): () => void;
}

export function createChangeNotifier(): ChangeNotifier {
  const listeners = new Set<(scope: ChangeScope) => void>();
  return {
    notifyChange: (scope) => listeners.forEach((listener) => listener(scope)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
