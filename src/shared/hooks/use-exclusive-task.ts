import { useRef, useState } from 'react';

export interface ExclusiveTask {
  readonly isRunning: boolean;
  /** Skips `task` and resolves to null while an earlier one is running, as after a double tap. */
  readonly runTask: <Result>(task: () => Promise<Result>) => Promise<Result | null>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // The second tap can arrive before React has rendered the state of the first.
  const isRunningRef = useRef(false);

  async function runTask<Result>(task: () => Promise<Result>): Promise<Result | null> {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    setIsRunning(true);
    return task().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runTask };
}
