import {useEffect, useRef, useState, type ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../config/limits';
import {useTheme} from '../../hooks/useTheme';
import Icon from '../primitives/Icon';
import IconButton from '../primitives/IconButton';

const DEBOUNCE_DELAY_MS = 200;

interface SearchFieldProps {
  label: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (query: string) => void;
  autoFocus?: boolean;
}

export default function SearchField({label, onSearch, autoFocus}: SearchFieldProps): ReactElement {
  const {colors} = useTheme();
  const [text, setText] = useState('');
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  function changeText(newText: string): void {
    setText(newText);
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(() => onSearch(newText.trim()), DEBOUNCE_DELAY_MS);
  }

  return (
    <View className="flex-row items-center gap-2 rounded-full border border-divider bg-surface pl-3.5">
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors['foreground-muted']}
        value={text}
        onChangeText={changeText}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 py-2 pr-3.5 font-normal text-[14px] text-foreground"
      />
      {text !== '' && <IconButton icon="close" label="Clear search" onPress={() => changeText('')} />}
    </View>
  );
}
