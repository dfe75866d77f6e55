import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackupSettingsRow } from '@/features/backup/backup-settings-row';
import { LockSettingsRow } from '@/features/lock/lock-settings-row';
import { ListGroup } from '@/shared/components/list-group';
import { ListRow } from '@/shared/components/list-row';
import { Screen, ScreenScrollView } from '@/shared/components/screen';
import { TabHeader } from '@/shared/components/tab-header';

import { AppearanceRow } from './appearance-row';
import { DefaultCategoryRow } from './default-category-row';
import { PrivacyCard } from './privacy-card';
import { StorageUsageRow } from './storage-usage-row';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenScrollView hasBottomInset={false}>
        <TabHeader overline="Inkfold" title="Settings" />
        <PrivacyCard />
        <ListGroup title="Privacy">
          <LockSettingsRow />
        </ListGroup>
        <ListGroup title="Journal">
          <DefaultCategoryRow />
          <AppearanceRow />
        </ListGroup>
        <ListGroup title="Storage">
          <BackupSettingsRow />
          <StorageUsageRow />
        </ListGroup>
        <ListGroup title="About">
          <ListRow icon="info" title="Version" value={Constants.expoConfig?.version} />
          <ListRow
            icon="description"
            title="Open-source licences"
            onPress={() => router.navigate('/licenses')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
