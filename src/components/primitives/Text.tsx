import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';

const VARIANT_CLASSES = {
  caption: 'font-normal text-xs text-foreground-muted',
  body: 'font-normal text-sm text-foreground',
  rowTitle: 'font-semibold text-sm text-foreground',
  cardTitle: 'font-semibold text-base text-foreground',
  sectionTitle: 'font-bold text-lg text-foreground',
  screenTitle: 'font-bold text-xl text-foreground',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

export default function Text({variant = 'body', className, ...textProps}: TextProps): ReactElement {
  return <NativeText className={mergeClasses(VARIANT_CLASSES[variant], className)} {...textProps} />;
}
