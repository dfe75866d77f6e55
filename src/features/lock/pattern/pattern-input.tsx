import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import {
  appendDot,
  encodePattern,
  PATTERN_DOT_INDEXES,
  PATTERN_GRID_SIZE,
  type Pattern,
} from '@/core/lock/pattern';
import { Button } from '@/shared/components/button';
import { SPACING } from '@/shared/theme/tokens';

import { useIsShortWindow } from '../use-is-short-window';
import { PatternDot } from './pattern-dot';
import { PatternTrail } from './pattern-trail';
import { usePatternStroke } from './use-pattern-stroke';

const REJECTION_DURATION_MS = 900;

interface PatternInputProps {
  readonly isDisabled?: boolean;
  /** Shown below the grid, except while the user is tapping dots one at a time. */
  readonly footer: ReactNode;
  readonly onDrawStart: () => void;
  /** Returns whether the pattern is accepted. An accepted one stays; a rejected one is cleared. */
  readonly onSubmit: (encodedPattern: string) => boolean | Promise<boolean>;
}

/** The 3x3 grid. A pattern is one stroke, or a series of taps followed by "Done". */
export function PatternInput(props: PatternInputProps): ReactElement {
  const { isDisabled = false, footer, onDrawStart, onSubmit } = props;
  const cellSize = useIsShortWindow() ? 80 : 92;
  const [status, setStatus] = useState<'editing' | 'submitted' | 'rejected'>('editing');
  const [tappedPattern, setTappedPattern] = useState<Pattern>([]);
  const isEnabled = !isDisabled && status !== 'submitted';
  const isRejected = status === 'rejected';

  function startDrawing(): void {
    if (isRejected) setTappedPattern([]);
    setStatus('editing');
    onDrawStart();
  }

  function tapDot(dotIndex: number): void {
    startDrawing();
    setTappedPattern((pattern) => appendDot(pattern, dotIndex));
  }

  async function submitPattern(pattern: Pattern): Promise<void> {
    setStatus('submitted');
    const isAccepted = await onSubmit(encodePattern(pattern));
    if (!isAccepted) setStatus('rejected');
  }

  function endStroke(pattern: Pattern): void {
    const [firstDotIndex] = pattern;
    if (firstDotIndex === undefined) return;
    if (pattern.length === 1) {
      tapDot(firstDotIndex);
      return;
    }
    setTappedPattern([]);
    void submitPattern(pattern);
  }

  const { gesture, strokePattern, fingerPoint } = usePatternStroke({
    cellSize,
    isEnabled,
    onStart: startDrawing,
    onEnd: endStroke,
  });

  const visiblePattern = useDerivedValue(() => {
    const isTapping = tappedPattern.length > 0 && strokePattern.get().length <= 1;
    return isTapping ? tappedPattern : strokePattern.get();
  });

  function clearPattern(): void {
    strokePattern.set([]);
    setTappedPattern([]);
    setStatus('editing');
  }

  const clearRejectedPattern = useEffectEvent(clearPattern);
  useEffect(() => {
    if (!isRejected) return;
    const timeoutId = setTimeout(() => clearRejectedPattern(), REJECTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isRejected]);

  return (
    <View style={styles.input}>
      <View
        role="group"
        aria-label="Pattern grid"
        style={[styles.grid, { width: cellSize * PATTERN_GRID_SIZE }, isDisabled && styles.dimmed]}
      >
        {PATTERN_DOT_INDEXES.map((dotIndex) => (
          <PatternDot
            key={dotIndex}
            dotIndex={dotIndex}
            cellSize={cellSize}
            visiblePattern={visiblePattern}
            isSelected={tappedPattern.includes(dotIndex)}
            isRejected={isRejected}
            isDisabled={!isEnabled}
            onPress={() => tapDot(dotIndex)}
          />
        ))}
        {/* This layer takes every touch; the dots under it serve screen readers and keyboards. */}
        <GestureDetector gesture={gesture}>
          <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
            <PatternTrail
              cellSize={cellSize}
              visiblePattern={visiblePattern}
              fingerPoint={fingerPoint}
              isRejected={isRejected}
            />
          </View>
        </GestureDetector>
      </View>
      {status === 'editing' && tappedPattern.length > 0 ? (
        <View style={styles.actions}>
          <Button label="Clear" variant="secondary" onPress={clearPattern} style={styles.action} />
          <Button
            label="Done"
            onPress={() => void submitPattern(tappedPattern)}
            style={styles.action}
          />
        </View>
      ) : (
        footer
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: SPACING.sm },
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  dimmed: { opacity: 0.4 },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
