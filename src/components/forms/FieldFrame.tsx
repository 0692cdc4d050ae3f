import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import Text from '../primitives/Text';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  hint?: string;
  errorMessage?: string;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  children: ReactNode;
}

/** The label above a control, and its error or hint beneath. */
export default function FieldFrame({
  label,
  isRequired,
  hint,
  errorMessage,
  className,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <View className={className}>
      <Text variant="cardTitle" className="mb-1.5" aria-hidden>
        {label}
        {isRequired && (
          <Text variant="cardTitle" className="text-danger">
            {' *'}
          </Text>
        )}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="caption" className="mt-1.5 text-danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" className="mt-1.5">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
