import { Component, type ReactNode } from 'react';

import { RootErrorScreen } from './root-error-screen';

interface RenderErrorBoundaryProps {
  /** Called before the children mount again. */
  readonly onRetry: () => void;
  readonly children: ReactNode;
}

interface RenderErrorBoundaryState {
  readonly hasError: boolean;
}

/** Replaces the routes after a render error. Retry mounts them again with the same open journal. */
export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  RenderErrorBoundaryState
> {
  override state: RenderErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasError: true };
  }

  private readonly handleRetry = (): void => {
    this.props.onRetry();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RootErrorScreen
        title="Something went wrong"
        message="Inkfold couldn’t show this screen. Your saved entries and drafts are still on this device."
        onRetry={this.handleRetry}
      />
    );
  }
}
