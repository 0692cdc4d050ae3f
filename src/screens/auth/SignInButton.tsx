import type {ReactElement} from 'react';
import Button, {type ButtonProps} from '../../components/primitives/Button';

export default function SignInButton(buttonProps: ButtonProps): ReactElement {
  return <Button className="mt-2 min-w-[66%] max-w-full self-center" {...buttonProps} />;
}
