import type {ReactElement} from 'react';
import Button, {type ButtonProps} from '../../../components/primitives/Button';
import Text from '../../../components/primitives/Text';

interface SendFailureProps {
  message: string;
  action: ButtonProps | undefined;
}

/** Ends the row of an upload or a comment that was not sent. */
export default function SendFailure({message, action}: SendFailureProps): ReactElement {
  return (
    <>
      <Text role="alert" variant="caption" className="text-danger">
        {message}
      </Text>
      {action && <Button {...action} variant="link" className="-mb-2 -ml-4 self-start" />}
    </>
  );
}
