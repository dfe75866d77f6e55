import { useEffect, useRef, useState } from 'react';

/** The state of a dialog that a flow awaits. */
export interface Prompt<Request, Result> {
  readonly isOpen: boolean;
  /** Null until the first request. It outlives `isOpen`, for the dialog's exit transition. */
  readonly request: Request | null;
  /** Resolves to the value that `close` receives, or to null if the screen unmounts first. */
  readonly open: (request: Request) => Promise<Result | null>;
  readonly close: (result: Result | null) => void;
}

export function usePrompt<Request, Result>(): Prompt<Request, Result> {
  const [request, setRequest] = useState<Request | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const resolveRef = useRef<(result: Result | null) => void>(undefined);

  useEffect(() => () => resolveRef.current?.(null), []);

  return {
    isOpen,
    request,
    open(newRequest) {
      setRequest(newRequest);
      setIsOpen(true);
      return new Promise((resolve) => {
        resolveRef.current = resolve;
      });
    },
    close(result) {
      setIsOpen(false);
      resolveRef.current?.(result);
    },
  };
}
