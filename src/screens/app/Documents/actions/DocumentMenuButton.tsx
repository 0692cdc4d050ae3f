import type {ReactElement} from 'react';
import type {Document} from '../../../../api/generated';
import IconButton from '../../../../components/primitives/IconButton';
import ActionMenuSheet from '../../../../components/sheets/ActionMenuSheet';
import type {ColorToken} from '../../../../config/theme';
import {openSheet} from '../../../../stores/useSheetStore';
import {useDocumentActions} from './useDocumentActions';

interface DocumentMenuSheetProps {
  document: Document;
  onDeleted?: () => void;
}

function DocumentMenuSheet({document, onDeleted}: DocumentMenuSheetProps): ReactElement {
  return <ActionMenuSheet title={document.name} actions={Object.values(useDocumentActions(document, onDeleted))} />;
}

interface DocumentMenuButtonProps extends DocumentMenuSheetProps {
  label?: string;
  color?: ColorToken;
}

export default function DocumentMenuButton({
  label = 'More actions',
  color,
  ...sheetProps
}: DocumentMenuButtonProps): ReactElement {
  return (
    <IconButton
      icon="dots-vertical"
      label={label}
      color={color}
      onPress={() => openSheet(<DocumentMenuSheet {...sheetProps} />)}
    />
  );
}
