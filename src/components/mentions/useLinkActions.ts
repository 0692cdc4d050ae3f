import {parseTextSegments} from '../../utils/mentions';
import type {MenuAction} from '../sheets/ActionMenuSheet';
import {useOpenUrl} from './useOpenUrl';

/** Returns a menu row for each distinct link in `text`, because an inline link is only one line high. */
export function useLinkActions(text: string): MenuAction[] {
  const openUrl = useOpenUrl();
  const urls = parseTextSegments(text, []).flatMap(segment => (segment.type === 'link' ? segment.url : []));
  return [...new Set(urls)].map(url => ({
    icon: 'open-in-new',
    label: 'Open link',
    caption: url,
    onPress: () => openUrl(url),
  }));
}
