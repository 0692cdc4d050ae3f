import type {ReactElement} from 'react';
import IconButton from '../../../../components/primitives/IconButton';
import ListRow from '../../../../components/primitives/ListRow';
import {useCopyText} from '../../../../hooks/useCopyText';

interface CopyRowProps {
  label: string;
  value: string;
}

export default function CopyRow({label, value}: CopyRowProps): ReactElement {
  const copyText = useCopyText();
  return (
    <ListRow
      title={label}
      caption={value}
      accessory={
        <IconButton icon="content-copy" label={`Copy ${label}`} color="accent" onPress={() => copyText(value)} />
      }
    />
  );
}
