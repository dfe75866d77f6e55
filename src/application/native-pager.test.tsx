import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { NativePager } from './native-pager';

const mockSetPage = jest.fn();

jest.mock('react-native-pager-view', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  return class PagerView extends Component {
    setPage = mockSetPage;
    render = () => <View {...this.props} testID="pager" />;
  };
});

const handlePageIndexChange = jest.fn();

function createPager(pageIndex: number) {
  return (
    <NativePager pageIndex={pageIndex} onPageIndexChange={handlePageIndexChange}>
      <Text key="first">First</Text>
      <Text key="second">Second</Text>
    </NativePager>
  );
}

function selectNativePage(position: number) {
  return fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position } });
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('starts at pageIndex', async () => {
  await render(createPager(1));

  expect(screen.getByTestId('pager')).toHaveProp('initialPage', 1);
});

it('reports a swipe', async () => {
  await render(createPager(0));

  await selectNativePage(1);

  expect(handlePageIndexChange).toHaveBeenCalledWith(1);
});

it('does not report the initial page as a swipe', async () => {
  await render(createPager(1));

  await selectNativePage(1);

  expect(handlePageIndexChange).not.toHaveBeenCalled();
});

it('scrolls when pageIndex changes', async () => {
  await render(createPager(0));

  await screen.rerender(createPager(1));

  expect(mockSetPage).toHaveBeenCalledWith(1);
});

it('does not scroll again to the page that was swiped to', async () => {
  await render(createPager(0));
  await selectNativePage(1);

  await screen.rerender(createPager(1));

  expect(mockSetPage).not.toHaveBeenCalled();
});
