import { AppState, View, type AppStateStatus } from 'react-native';

import type { PagerProps } from '@/shared/contexts/platform-context';

/** Shows the current page only. Swipe with `fireEvent(pager, 'pageIndexChange', index)`. */
function TestPager({ children, ...props }: PagerProps) {
  return (
    <View testID="pager" {...props}>
      {children[props.pageIndex]}
    </View>
  );
}

/** The services that only screens use. Each one records what it was asked to do. */
export function createTestPlatform() {
  const screenCaptureGuard = {
    isCaptureBlocked: false,
    async setCaptureBlocked(isBlocked: boolean) {
      screenCaptureGuard.isCaptureBlocked = isBlocked;
    },
  };
  const openSystemSettings = jest.fn(async () => undefined);
  return { screenCaptureGuard, openSystemSettings, Pager: TestPager };
}

/** Makes AppState start as 'active', and returns a function that changes it. */
export function mockAppState(): (status: AppStateStatus) => void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });

  return (status) => {
    AppState.currentState = status;
    for (const listener of [...listeners]) listener(status);
  };
}
