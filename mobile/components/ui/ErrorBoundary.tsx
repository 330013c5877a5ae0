import { Component, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  /** Shown above the error, so that the user can leave the failed screen. */
  header?: ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        {this.props.header}
        <ErrorState onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
