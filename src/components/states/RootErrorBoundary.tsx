import {Component, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from '../primitives/Button';
import EmptyState from './EmptyState';

interface RootErrorBoundaryProps {
  /** Offered once a restart has not helped: a cached response that cannot be rendered would fail every start. */
  onClearCache: () => Promise<void>;
  children: ReactNode;
}

interface RootErrorBoundaryState {
  hasError: boolean;
  hasRestarted: boolean;
}

export default class RootErrorBoundary extends Component<RootErrorBoundaryProps, RootErrorBoundaryState> {
  state = {hasError: false, hasRestarted: false};

  static getDerivedStateFromError(): Partial<RootErrorBoundaryState> {
    return {hasError: true};
  }

  restartApp = (): void => this.setState({hasError: false, hasRestarted: true});

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <SafeAreaView style={{flex: 1}}>
        <ScrollView contentContainerStyle={{flexGrow: 1}}>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="Portico ran into a problem"
            message="Your offline files and unsent changes stay on this device."
            action={{label: 'Restart Portico', onPress: this.restartApp}}
          />
          {this.state.hasRestarted && (
            <Button
              variant="secondary"
              className="w-full max-w-form self-center p-4"
              label="Clear saved records and restart"
              onPress={() => this.props.onClearCache().finally(this.restartApp)}
            />
          )}
        </ScrollView>
      </SafeAreaView>
    );
  }
}
