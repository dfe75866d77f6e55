import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Secret, SecretKind } from '@/core/lock/lock-types';
import { Chip } from '@/shared/components/chip';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

import { LockNote } from '../lock-note';
import { useAppStatus } from '../use-app-status';
import { useIsShortWindow } from '../use-is-short-window';
import { NewPasswordForm } from './new-password-form';
import { NewPatternForm } from './new-pattern-form';

const KIND_OPTIONS = [
  { kind: 'password', label: 'Password', icon: 'password' },
  { kind: 'pattern', label: 'Pattern', icon: 'pattern' },
] as const;

interface NewSecretFormProps {
  readonly submitLabel: string;
  readonly onSubmit: (secret: Secret) => Promise<void>;
}

export function NewSecretForm({ submitLabel, onSubmit }: NewSecretFormProps): ReactElement {
  const styles = useStyles();
  const [kind, setKind] = useState<SecretKind>('password');
  const isInBackground = useAppStatus() === 'background';
  const isShortWindow = useIsShortWindow();
  const KindForm = kind === 'password' ? NewPasswordForm : NewPatternForm;

  return (
    <View style={isShortWindow ? styles.compactForm : styles.form}>
      <View role="radiogroup" aria-label="Kind of lock" style={styles.kindOptions}>
        {KIND_OPTIONS.map((option) => (
          <Chip
            key={option.kind}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={kind === option.kind}
            onPress={() => setKind(option.kind)}
          />
        ))}
      </View>
      <View style={styles.warning}>
        <LockNote icon="warning" color="onSecondaryContainer">
          {`A forgotten ${kind} cannot be recovered, nor can the entries it protects.`}
        </LockNote>
      </View>
      {/* Unmounting discards whatever was typed or drawn. */}
      {!isInBackground && (
        <KindForm submitLabel={submitLabel} onSubmit={(value) => onSubmit({ kind, value })} />
      )}
      <View style={styles.notes}>
        <LockNote icon="shield">A password is stronger than a pattern.</LockNote>
        <LockNote icon="visibility">An entry’s date and category stay visible.</LockNote>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  form: { gap: SPACING.lg, paddingTop: SPACING.sm },
  compactForm: { gap: SPACING.sm },
  kindOptions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  warning: {
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.secondaryContainer,
  },
  notes: { gap: SPACING.sm, marginTop: SPACING.sm, paddingHorizontal: SPACING.md },
}));
