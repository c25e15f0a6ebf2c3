import { Component, type ReactNode } from 'react';
import { RecoveryView } from './RecoveryView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows the recovery view after a render error. The library lives above it, so no edit is lost. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryView onContinue={() => this.setState({ hasError: false })} />;
  }
}
