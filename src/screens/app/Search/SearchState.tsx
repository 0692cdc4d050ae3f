import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import EmptyState from '../../../components/states/EmptyState';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

/** An empty state at the top of its pane, where the keyboard does not cover it. */
export default function SearchState(stateProps: ComponentProps<typeof EmptyState>): ReactElement {
  useAnnouncement(stateProps.title);
  return (
    <View aria-live="polite" className="pt-4">
      <EmptyState {...stateProps} />
    </View>
  );
}
