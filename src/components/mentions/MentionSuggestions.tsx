import type {ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import type {UserReference} from '../../api/generated';
import {useIsInSheet} from '../../hooks/useIsInSheet';
import Avatar from '../primitives/Avatar';
import Text from '../primitives/Text';
import SheetScrollView from '../sheets/SheetScrollView';

interface MentionSuggestionsProps {
  /** `email` tells two people of the same name apart. */
  users: (UserReference & {email?: string})[];
  onPick: (user: UserReference) => void;
}

/** Sits above a text input, and leaves the keyboard open when a user is picked. */
export default function MentionSuggestions({users, onPick}: MentionSuggestionsProps): ReactElement | null {
  const ScrollContainer = useIsInSheet() ? SheetScrollView : ScrollView;
  if (users.length === 0) {
    return null;
  }
  return (
    <View className="max-h-[168px] shrink border-b border-divider bg-surface">
      <ScrollContainer nestedScrollEnabled keyboardShouldPersistTaps="always">
        {users.map(({id, name, email}) => (
          <Pressable
            key={id}
            role="button"
            aria-label={`Tag ${name}`}
            accessibilityHint={email}
            onPress={() => onPick({id, name})}
            className="min-h-12 flex-row items-center gap-2.5 px-3.5 py-1 active:opacity-60">
            <Avatar name={name} size={32} />
            <Text variant="rowTitle" numberOfLines={1} className="shrink">
              {name}
            </Text>
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {email}
            </Text>
          </Pressable>
        ))}
      </ScrollContainer>
    </View>
  );
}
