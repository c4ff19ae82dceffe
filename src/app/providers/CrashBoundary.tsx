import {Component, type ReactNode} from 'react';
import {ErrorState} from '@/shared/ui/ErrorState';

/** Catches a screen that fails to draw. The session lives above it, so sending carries on. */
export class CrashBoundary extends Component<{children: ReactNode}, {hasCrashed: boolean}> {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ErrorState
        title="Something went wrong"
        message="Anything waiting to send is safe on this phone."
        onRetry={() => this.setState({hasCrashed: false})}
      />
    );
  }
}
