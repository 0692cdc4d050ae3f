import type {ReactElement} from 'react';
import Button, {type ButtonProps} from '../../components/primitives/Button';

/** The alternative beneath a `SignInButton`. */
export default function SignInLink(buttonProps: ButtonProps): ReactElement {
  return <Button className="-my-2" variant="link" {...buttonProps} />;
}
