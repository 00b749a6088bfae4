import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { reportCrash } from '@/platform/crashReports';
import { Button } from './Button';
import { ErrorCard } from './ErrorCard';

/** Keeps a failure to draw one screen from taking the whole app down. */
export class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <ErrorCard
          title="Something went wrong"
          message="The app couldn't show this screen."
          onRetry={() => this.setState({ failed: false })}
        />
        {navigationRef.isReady() && navigationRef.canGoBack() && (
          <Button
            label="Go back"
            variant="ghost"
            onPress={() => navigationRef.goBack()}
            className="self-center"
          />
        )}
      </View>
    );
  }
}
