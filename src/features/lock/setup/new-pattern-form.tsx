import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/core/limits';
import { patternSchema } from '@/core/lock/secret-schemas';
import { getValidationMessage } from '@/core/validation';
import { Button } from '@/shared/components/button';
import { Text } from '@/shared/components/text';
import { playHaptic } from '@/shared/haptics';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { SPACING } from '@/shared/theme/tokens';

import { PatternInput } from '../pattern/pattern-input';

const STEP_TEXTS = {
  draw: { title: 'Draw a pattern', hint: `Connect ${LIMITS.minPatternDotCount} or more dots.` },
  repeat: { title: 'Draw it again', hint: 'Use the same dots in the same order.' },
  confirmed: { title: 'The patterns match', hint: 'Make sure you will remember it.' },
} as const;

interface NewPatternFormProps {
  readonly submitLabel: string;
  readonly onSubmit: (encodedPattern: string) => Promise<void>;
}

export function NewPatternForm({ submitLabel, onSubmit }: NewPatternFormProps): ReactElement {
  const [step, setStep] = useState<keyof typeof STEP_TEXTS>('draw');
  const [firstPattern, setFirstPattern] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { title, hint } = STEP_TEXTS[step];
  useAnnouncement(errorMessage ?? title);

  function getPatternError(encodedPattern: string): string | null {
    if (step === 'draw') return getValidationMessage(patternSchema, encodedPattern);
    return encodedPattern === firstPattern ? null : 'The patterns don’t match. Try again.';
  }

  function checkPattern(encodedPattern: string): boolean {
    const patternError = getPatternError(encodedPattern);
    setErrorMessage(patternError);
    if (patternError !== null) {
      playHaptic('error');
      return false;
    }
    setFirstPattern(encodedPattern);
    setStep(step === 'draw' ? 'repeat' : 'confirmed');
    return true;
  }

  function restartForm(): void {
    setStep('draw');
    setFirstPattern('');
    setErrorMessage(null);
  }

  return (
    <View>
      <Text role="heading" variant="sectionTitle" align="center">
        {title}
      </Text>
      <Text
        variant="hint"
        color={errorMessage === null ? 'textSecondary' : 'danger'}
        align="center"
      >
        {errorMessage ?? hint}
      </Text>
      <PatternInput
        // A new key clears the grid between the two drawings.
        key={firstPattern}
        onDrawStart={() => setErrorMessage(null)}
        onSubmit={checkPattern}
        footer={
          <View style={styles.actions}>
            <Button
              label="Start again"
              variant="secondary"
              isDisabled={step === 'draw'}
              onPress={restartForm}
              style={styles.action}
            />
            <Button
              label={submitLabel}
              isDisabled={step !== 'confirmed'}
              onPress={() => void onSubmit(firstPattern)}
              style={styles.action}
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
