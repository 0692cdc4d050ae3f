import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {MessageSummary} from '../../../../api/generated';
import Text from '../../../../components/primitives/Text';
import {formatMessageSummary} from '../../../../utils/chatLabels';

interface MessageQuoteProps {
  quote: MessageSummary;
  onPress: () => void;
}

export default function MessageQuote({quote, onPress}: MessageQuoteProps): ReactElement {
  const summary = formatMessageSummary(quote);
  return (
    <Pressable
      role="button"
      aria-label={`In reply to ${quote.authorName}: ${summary}`}
      onPress={onPress}
      className="min-h-12 flex-row overflow-hidden rounded-lg bg-surface-muted active:opacity-60">
      <View className="w-[3px] bg-accent" />
      <View className="shrink justify-center px-2.5 py-1.5">
        <Text variant="caption" numberOfLines={1} className="font-bold text-accent">
          {quote.authorName}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {summary}
        </Text>
      </View>
    </Pressable>
  );
}
