import type {ReactElement} from 'react';
import {getErrorMessage, type ErrorMessages} from '../../api/errorMessages';
import Notice from '../primitives/Notice';

interface ErrorNoticeProps {
  error: unknown;
  messages?: ErrorMessages;
}

export default function ErrorNotice({error, messages}: ErrorNoticeProps): ReactElement | null {
  return error ? <Notice tone="danger" icon="alert-circle-outline" message={getErrorMessage(error, messages)} /> : null;
}
