import { Component, type ReactNode } from 'react';

import { FullScreenNotice } from './FullScreenNotice';

interface State {
  hasError: boolean;
}

/** Catches a render error. A retry mounts its children again from their first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FullScreenNotice
        title="Something went wrong"
        message="Hourful couldn’t show this screen. Everything that you saved is still on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
