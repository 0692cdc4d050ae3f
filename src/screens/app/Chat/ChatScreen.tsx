import type {ReactElement} from 'react';
import TabScreenLayout from '../../../components/layout/TabScreenLayout';

export default function ChatScreen(): ReactElement {
  return <TabScreenLayout title="Chat">{null}</TabScreenLayout>;
}
