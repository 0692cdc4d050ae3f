import {Component, type ReactNode} from 'react';
import {View} from 'react-native';
import EmptyState from './EmptyState';

interface RootErrorBoundaryProps {
  children: ReactNode;
}

export default class RootErrorBoundary extends Component<RootErrorBoundaryProps, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View className="flex-1 bg-background">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Portico ran into a problem"
          message="Your offline files and unsent changes are still on this device."
          action={{label: 'Restart Portico', onPress: () => this.setState({hasError: false})}}
        />
      </View>
    );
  }
}
