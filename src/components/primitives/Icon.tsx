import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps, ReactElement} from 'react';
import type {ColorToken} from '../../config/theme';
import {useTheme} from '../../hooks/useTheme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the label. */
export default function Icon({name, size = 22, color = 'foreground-muted'}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
