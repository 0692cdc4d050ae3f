import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import SelectField from '../../../../components/forms/SelectField';
import IconDisc from '../../../../components/primitives/IconDisc';
import OptionPickerSheet from '../../../../components/sheets/OptionPickerSheet';
import {useChannels} from '../../../../hooks/queries/chat';
import {openSheet} from '../../../../stores/useSheetStore';
import type {EventValues} from './eventValues';

interface ChannelFieldProps {
  control: Control<EventValues>;
  onChange: (changes: Partial<EventValues>) => void;
}

export default function ChannelField({control, onChange}: ChannelFieldProps): ReactElement {
  const [workspaceId, channelId, channelName] = useWatch({control, name: ['workspaceId', 'channelId', 'channelName']});
  const channelsQuery = useChannels();
  const channels = channelsQuery.data ?? [];
  const noOptionsHint = channelsQuery.data
    ? 'You have no channels in this workspace.'
    : 'Your channels have not loaded yet.';
  const options = channels
    .filter(channel => channel.workspaceId === workspaceId)
    .map(({id, name}) => ({value: id, label: name, leading: <IconDisc icon="pound" />}));

  function pickChannel(pickedId: string | null): void {
    onChange({channelId: pickedId, channelName: channels.find(channel => channel.id === pickedId)?.name ?? null});
  }

  return (
    <SelectField
      label="Channel"
      icon="pound"
      placeholder="None"
      hint={options.length === 0 ? noOptionsHint : undefined}
      isDisabled={options.length === 0 && !channelId}
      valueLabel={channelId ? (channelName ?? 'A channel that you are not in') : undefined}
      onPress={() =>
        openSheet(<OptionPickerSheet title="Channel" options={options} value={channelId} onPick={pickChannel} />)
      }
      onClear={() => pickChannel(null)}
    />
  );
}
