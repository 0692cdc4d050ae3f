import type {ReactElement} from 'react';
import {Text as NativeText} from 'react-native';
import type {UserReference} from '../../api/generated';
import {parseTextSegments, type TextSegment} from '../../utils/mentions';
import Text from '../primitives/Text';
import {useOpenUrl} from './useOpenUrl';

interface MentionTextProps {
  text: string;
  mentionedUsers: UserReference[];
  className?: string;
}

/** A user's text, with its mentions highlighted and its links tappable. */
export default function MentionText({text, mentionedUsers, className}: MentionTextProps): ReactElement {
  const openUrl = useOpenUrl();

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
          <NativeText key={index} role="link" className="text-accent underline" onPress={() => openUrl(segment.url)}>
            {segment.text}
          </NativeText>
        );
    }
  }

  return <Text className={className}>{parseTextSegments(text, mentionedUsers).map(renderSegment)}</Text>;
}
