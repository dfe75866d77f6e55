import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Appearance } from '@/core/settings/settings-types';
import { ListGroup } from '@/shared/components/list-group';
import { ListRow } from '@/shared/components/list-row';
import { Sheet } from '@/shared/overlay/sheet';
import { useSettings } from '@/shared/queries/settings-queries';
import { SPACING } from '@/shared/theme/tokens';

import { ThemeTile } from './theme-tile';
import { useUpdateSettings } from './use-update-settings';

const THEME_NAMES = ['green', 'sand', 'dark'] as const;
const APPEARANCE_LABELS: Readonly<Record<Appearance, string>> = {
  system: 'Match the phone',
  green: 'Green',
  sand: 'Sand',
  dark: 'Dark',
};

export function AppearanceRow(): ReactElement {
  const appearance = useSettings().data?.appearance ?? 'system';
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="palette"
        title="Appearance"
        subtitle={APPEARANCE_LABELS[appearance]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Appearance" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Theme" style={styles.options}>
          <View style={styles.tiles}>
            {THEME_NAMES.map((themeName) => (
              <ThemeTile
                key={themeName}
                themeName={themeName}
                label={APPEARANCE_LABELS[themeName]}
                isSelected={appearance === themeName}
                onPress={() => updateSettings({ appearance: themeName })}
              />
            ))}
          </View>
          <ListGroup>
            <ListRow
              icon="smartphone"
              title={APPEARANCE_LABELS.system}
              subtitle="Follows light and dark mode"
              isSelected={appearance === 'system'}
              onPress={() => updateSettings({ appearance: 'system' })}
            />
          </ListGroup>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
