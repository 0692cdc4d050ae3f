import type {ReactElement} from 'react';
import {hasFieldError} from '../../../../api/ApiError';
import IconButton from '../../../../components/primitives/IconButton';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import TextPromptSheet from '../../../../components/sheets/TextPromptSheet';
import {openSheet} from '../../../../stores/useSheetStore';
import {describeIpRange, toCidr, validateIpRange} from './ipRanges';

const MAX_RANGE_COUNT = 200;

interface IpRangeListProps {
  ranges: string[];
  /** Marks the ranges that the server refused. */
  saveError: unknown;
  onChange: (ranges: string[]) => void;
}

export default function IpRangeList({ranges, saveError, onChange}: IpRangeListProps): ReactElement {
  const isFull = ranges.length >= MAX_RANGE_COUNT;

  function openRangePrompt(): void {
    openSheet(
      <TextPromptSheet
        title="Add a network"
        label="Address or range"
        hint="IPv4 or IPv6, such as 203.0.113.0/24 or 2001:db8::/32."
        icon="ip-network-outline"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        rule={validateIpRange}
        submitLabel="Add"
        onSubmit={async text => onChange([...ranges, toCidr(text)])}
      />,
    );
  }

  return (
    <RowGroup caption="Allowed networks">
      {ranges.map((range, index) => (
        <ListRow
          key={range}
          title={range}
          caption={describeIpRange(range)}
          leading={<IconDisc icon="ip-network-outline" tone="success" />}
          status={hasFieldError(saveError, `ipAllowList.${index}`) && {label: 'Not valid', tone: 'danger'}}
          accessory={
            <IconButton
              icon="close"
              label={`Remove ${range}`}
              onPress={() => onChange(ranges.filter(otherRange => otherRange !== range))}
            />
          }
        />
      ))}
      <ListRow
        title="Add a network"
        caption={isFull ? `The list holds at most ${MAX_RANGE_COUNT}` : undefined}
        leading={<IconDisc icon="plus" />}
        isDisabled={isFull}
        onPress={openRangePrompt}
      />
    </RowGroup>
  );
}
