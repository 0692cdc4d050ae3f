import type {ReactElement} from 'react';
import IconDisc from '../../../../components/primitives/IconDisc';

export default function FolderDisc(): ReactElement {
  return <IconDisc isSquare icon="folder" tone="warning" />;
}
