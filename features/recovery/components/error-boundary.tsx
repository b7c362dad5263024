import { Component, type ReactNode } from "react";

import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { Screen, ScreenScroll } from "@/shared/layout/screen";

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
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScreenScroll contentContainerStyle={{ justifyContent: "center" }}>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="Something went wrong"
            description="This screen couldn’t be shown. Your cards and claims are still on this phone."
          >
            <Button label="Back to Wallet" onPress={() => this.setState({ hasError: false })} />
          </EmptyState>
        </ScreenScroll>
      </Screen>
    );
  }
}
