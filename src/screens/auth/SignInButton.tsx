import type {ReactElement} from 'react';
import Button, {type ButtonProps} from '../../components/primitives/Button';

export default function SignInButton(buttonProps: ButtonProps): ReactElement {
  return <Button className="mt-2 w-2/3 self-center" {...buttonProps} />;
}
