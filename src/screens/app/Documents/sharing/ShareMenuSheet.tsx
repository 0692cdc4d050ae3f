import type {ReactElement} from 'react';
import type {Document} from '../../../../api/generated';
import ActionMenuSheet from '../../../../components/sheets/ActionMenuSheet';
import {useSendCopy} from '../../../../hooks/useSendCopy';
import {createSheetAction} from '../actions/sheetAction';
import ShareWithColleaguesSheet from './ShareWithColleaguesSheet';

interface ShareMenuSheetProps {
  document: Document;
}

export default function ShareMenuSheet({document}: ShareMenuSheetProps): ReactElement {
  const sendCopy = useSendCopy();
  const colleaguesSheet = <ShareWithColleaguesSheet document={document} />;
  return (
    <ActionMenuSheet
      title={`Share ${document.name}`}
      actions={[
        {
          ...createSheetAction('Share with a colleague', 'account-plus-outline', colleaguesSheet),
          caption: 'They are notified, and open it in Portico',
        },
        {
          label: 'Send a copy',
          caption: 'Through another app. This is recorded in its activity',
          icon: 'export-variant',
          needsConnection: true,
          onPress: () => sendCopy.mutate({document}),
        },
      ]}
    />
  );
}
