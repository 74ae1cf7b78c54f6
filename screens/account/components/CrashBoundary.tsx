import React from 'react';
import { CrashScreen } from '../CrashScreen';

interface CrashBoundaryProps {
  onError: (error: unknown) => void;
  children: React.ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Replaces a tree that failed to render with the crash screen, from which it can start again. */
export class CrashBoundary extends React.Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): React.ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
