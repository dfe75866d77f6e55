import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/shared/components/empty-state';
import { Screen, ScreenScrollView } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { navigateHome } from '@/shared/navigation';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader hasBorder={false} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="search_off"
          title="Page not found"
          message="This link doesn’t lead anywhere."
          action={{ label: 'Go to Home', onPress: navigateHome }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
