import type {ReactElement} from 'react';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';

interface MissingDueDatesRowProps {
  onRetry: () => void;
}

export default function MissingDueDatesRow({onRetry}: MissingDueDatesRowProps): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title="Your tasks could not be loaded"
        caption="Only events are shown"
        leading={<IconDisc isSquare icon="alert-circle-outline" tone="danger" />}
        link={{label: 'Retry', needsConnection: true, onPress: onRetry}}
      />
    </RowGroup>
  );
}
