import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  /** `hasRecovered` is true once the user has left the failure screen. */
  children: (hasRecovered: boolean) => ReactNode;
}

interface ErrorBoundaryState {
  status: 'running' | 'failed' | 'recovered';
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { status: 'running' };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { status: 'failed' };
  }

  render(): ReactNode {
    if (this.state.status === 'failed') {
      return (
        <FailureScreen
          failure="renderFailed"
          onRetry={() => this.setState({ status: 'recovered' })}
        />
      );
    }
    return this.props.children(this.state.status === 'recovered');
  }
}
