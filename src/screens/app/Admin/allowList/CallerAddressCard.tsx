import type {ReactElement} from 'react';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import {toCidr} from './ipRanges';

interface CallerAddressCardProps {
  callerIp: string;
  ranges: string[];
  onChange: (ranges: string[]) => void;
}

export default function CallerAddressCard({callerIp, ranges, onChange}: CallerAddressCardProps): ReactElement {
  const callerRange = toCidr(callerIp);
  return (
    <RowGroup>
      <ListRow
        title={callerIp}
        caption="Your address right now"
        leading={<IconDisc icon="crosshairs-gps" />}
        link={
          !ranges.includes(callerRange) && {label: 'Add to list', onPress: () => onChange([...ranges, callerRange])}
        }
      />
    </RowGroup>
  );
}
