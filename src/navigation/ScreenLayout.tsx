import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

/** The error boundary of one screen, so that a fault there leaves the rest of the app usable. */
export class ScreenLayout extends Component<{ children: ReactNode }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ScreenError onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function ScreenError({ onRetry }: { onRetry(): void }) {
  const navigation = useNavigation();
  return (
    <Screen
      header={
        navigation.canGoBack() && <ScreenHeader onBack={navigation.goBack} />
      }
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="This screen stopped working"
        message="Something went wrong on our side. Your work is safe."
      >
        <Button
          label="Try again"
          icon="refresh"
          variant="outline"
          onPress={onRetry}
        />
      </EmptyState>
    </Screen>
  );
}
