import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { MOTION_DURATION_MS } from '../theme/tokens';
import { PortalHost } from './portal';
import { Sheet } from './sheet';

const onCloseFirst = jest.fn();
const onCloseSecond = jest.fn();

function TwoSheets({ isFirstOpen = false, isSecondOpen = false }) {
  return (
    <GestureHandlerRootView>
      <PortalHost>
        <Text>Screen content</Text>
        <Sheet isOpen={isSecondOpen} onClose={onCloseSecond} title="Second">
          <Text>Second content</Text>
        </Sheet>
        <Sheet isOpen={isFirstOpen} onClose={onCloseFirst} title="First">
          <Text>First content</Text>
        </Sheet>
      </PortalHost>
    </GestureHandlerRootView>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  onCloseFirst.mockClear();
  onCloseSecond.mockClear();
});

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await render(<TwoSheets isFirstOpen />);

    expect(screen.queryByText('Screen content')).toBeNull();
  });

  it('exposes only the sheet that opened last', async () => {
    await render(<TwoSheets isFirstOpen />);

    await screen.rerender(<TwoSheets isFirstOpen isSecondOpen />);

    expect(screen.getByText(/content/)).toHaveTextContent('Second content');
  });

  it('exposes the screen again as soon as it starts to close', async () => {
    await render(<TwoSheets isFirstOpen />);

    await screen.rerender(<TwoSheets />);

    expect(screen.getByText(/content/)).toHaveTextContent('Screen content');
  });

  it('unmounts its content after the exit transition', async () => {
    await render(<TwoSheets isFirstOpen />);

    await screen.rerender(<TwoSheets />);
    await act(() => jest.advanceTimersByTime(MOTION_DURATION_MS));

    expect(screen.queryByText('First content', { includeHiddenElements: true })).toBeNull();
  });

  it('requests closing when the scrim is pressed', async () => {
    await render(<TwoSheets isFirstOpen />);

    await fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));

    expect(onCloseFirst).toHaveBeenCalledTimes(1);
  });

  it('gives Android back to the sheet that opened last', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await render(<TwoSheets isFirstOpen />);
    await screen.rerender(<TwoSheets isFirstOpen isSecondOpen />);

    // Android calls the listener that was added last, and stops if it returns true.
    const isHandled = addListener.mock.lastCall?.[1]();

    expect(isHandled).toBe(true);
    expect(onCloseSecond).toHaveBeenCalledTimes(1);
    expect(onCloseFirst).not.toHaveBeenCalled();
  });
});
