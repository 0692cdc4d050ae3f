import type {ReactElement} from 'react';
import {Switch, View} from 'react-native';
import {useIsConnectionMissing} from '../../hooks/useIsOnline';
import {useTheme} from '../../hooks/useTheme';
import ListRow, {type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'caption' | 'leading' | 'isDisabled' | 'needsConnection' | 'children'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch itself takes no touches and no focus. */
export default function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  const isConnectionMissing = useIsConnectionMissing(rowProps.needsConnection);
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{pointerEvents: 'none'}}>
          <Switch
            value={value}
            disabled={rowProps.isDisabled || isConnectionMissing}
            trackColor={{false: colors['control-outline'], true: colors.selection}}
            thumbColor={colors['on-brand']}
          />
        </View>
      }
    />
  );
}
