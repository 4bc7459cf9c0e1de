import { Component, type ReactNode } from 'react';

import { EmptyState } from '../EmptyState/EmptyState';
import { Screen } from '../Screen/Screen';

/** Keeps a fault in one screen from closing the app. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen ran into a fault"
          message="What you had already saved is safe."
          action={{
            label: 'Retry',
            onPress: () => this.setState({ failed: false }),
          }}
        />
      </Screen>
    );
  }
}
