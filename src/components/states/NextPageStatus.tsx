import {useTransition, type ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useTheme} from '../../hooks/useTheme';
import Button from '../primitives/Button';
import Text from '../primitives/Text';

interface NextPageStatusProps {
  hasFailed: boolean;
  onRetry: () => unknown;
}

/** Stands at the end of a list that has more pages. Its height is the same in each state, so the list does not shift. */
export default function NextPageStatus({hasFailed, onRetry}: NextPageStatusProps): ReactElement {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  // A query with data keeps its error while it fetches again.
  const [isRetrying, startTransition] = useTransition();

  function retryPage(): void {
    startTransition(async () => {
      await onRetry();
    });
  }

  function renderStatus(): ReactElement {
    if (!isOnline) {
      return (
        <Text variant="caption" className="text-center">
          More will load when you reconnect
        </Text>
      );
    }
    if (hasFailed && !isRetrying) {
      return <Button variant="link" icon="refresh" label="Retry loading more" onPress={retryPage} />;
    }
    return <ActivityIndicator aria-label="Loading more" color={colors.accent} />;
  }

  return <View className="min-h-12 items-center justify-center px-3">{renderStatus()}</View>;
}
