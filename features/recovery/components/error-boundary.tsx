import { Component, type ReactNode } from "react";

import { CrashScreen } from "../screens/crash-screen";

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

/** Replaces a crashed screen with a way back. The store is above it and keeps saving. */
export class ErrorBoundary extends Component<{ readonly children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
