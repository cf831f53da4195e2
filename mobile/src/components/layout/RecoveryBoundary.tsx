import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface RecoveryBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface RecoveryBoundaryState {
  hasError: boolean;
}

/** After a render error, offers to mount the screens again. Stores and sync live outside it. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, RecoveryBoundaryState> {
  override state: RecoveryBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RecoveryBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
