import type {ReactElement} from 'react';
import type {Document} from '../../../../api/generated';
import {useFileActions} from '../../../../components/documents/useFileActions';
import ActionMenuSheet from '../../../../components/sheets/ActionMenuSheet';
import {createSheetAction} from '../actions/sheetAction';
import ShareWithColleaguesSheet from './ShareWithColleaguesSheet';

interface ShareMenuSheetProps {
  document: Document;
}

export default function ShareMenuSheet({document}: ShareMenuSheetProps): ReactElement {
  const {sendCopy} = useFileActions({document});
  const colleaguesSheet = <ShareWithColleaguesSheet document={document} />;
  return (
    <ActionMenuSheet
      title={`Share ${document.name}`}
      actions={[
        {
          ...createSheetAction('Share with a colleague', 'account-plus-outline', colleaguesSheet),
          caption: 'They are notified, and open it in Portico',
        },
        sendCopy,
      ]}
    />
  );
}
