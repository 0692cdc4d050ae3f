import type {ReactElement} from 'react';
import {Linking, Text as NativeText} from 'react-native';
import type {UserReference} from '../../api/generated';
import {useNativeServices} from '../../hooks/useAppServices';
import {parseTextSegments, type TextSegment} from '../../utils/mentions';
import Text from '../primitives/Text';

interface MentionTextProps {
  text: string;
  mentionedUsers: UserReference[];
  className?: string;
}

/** A user's text, with its mentions highlighted and its links tappable. */
export default function MentionText({text, mentionedUsers, className}: MentionTextProps): ReactElement {
  const {toast} = useNativeServices();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => toast.showMessage('This link could not be opened.'));
  }

  function renderSegment(segment: TextSegment, index: number): ReactElement | string {
    switch (segment.type) {
      case 'text':
        return segment.text;
      case 'mention':
        return (
          <NativeText key={index} className="font-bold text-accent">
            {segment.text}
          </NativeText>
        );
      case 'link':
        return (
          <NativeText key={index} role="link" className="text-accent underline" onPress={() => openLink(segment.url)}>
            {segment.text}
          </NativeText>
        );
    }
  }

  return <Text className={className}>{parseTextSegments(text, mentionedUsers).map(renderSegment)}</Text>;
}
