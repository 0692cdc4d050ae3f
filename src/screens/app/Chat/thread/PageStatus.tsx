import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import Button from '../../../../components/primitives/Button';
import Text from '../../../../components/primitives/Text';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {useTheme} from '../../../../hooks/useTheme';

interface PageStatusProps {
  hasMore: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** Stands at an end of the loaded messages. Its height is constant, so the list does not shift when a page arrives. */
export default function PageStatus({hasMore, hasFailed, onRetry}: PageStatusProps): ReactElement {
  const {colors} = useTheme();
  const isOnline = useIsOnline();

  function renderContent(): ReactElement {
    if (!hasMore) {
      return <Text variant="caption">The conversation starts here</Text>;
    }
    if (!isOnline) {
      return <Text variant="caption">More messages will load when you reconnect</Text>;
    }
    if (hasFailed) {
      return <Button variant="link" icon="refresh" label="Retry loading messages" onPress={onRetry} />;
    }
    return <ActivityIndicator aria-label="Loading more messages" color={colors.accent} />;
  }

  return <View className="min-h-12 items-center justify-center px-3">{renderContent()}</View>;
}
