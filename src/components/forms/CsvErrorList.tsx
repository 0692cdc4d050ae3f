import type {ReactElement} from 'react';
import {ApiError} from '../../api/ApiError';
import IconDisc from '../primitives/IconDisc';
import ListRow from '../primitives/ListRow';
import Notice from '../primitives/Notice';
import RowGroup from '../primitives/RowGroup';
import ErrorNotice from './ErrorNotice';

const ROW_KEY_PREFIX = 'row ';

interface CsvErrorListProps {
  error: unknown;
}

/** Why a CSV import was refused. The server words the `file` and `row N` field errors for the user. */
export default function CsvErrorList({error}: CsvErrorListProps): ReactElement {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  const rowErrors = Object.entries(fieldErrors).filter(([key]) => key.startsWith(ROW_KEY_PREFIX));
  if (!fieldErrors.file && rowErrors.length === 0) {
    return <ErrorNotice error={error} messages={{file_too_large: 'A CSV file can be at most 20 MB.'}} />;
  }
  return (
    <>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={fieldErrors.file ?? 'Nothing was imported. Correct these rows and choose the file again.'}
      />
      {rowErrors.length > 0 && (
        <RowGroup>
          {rowErrors.map(([key, message]) => (
            <ListRow
              key={key}
              title={`Row ${key.slice(ROW_KEY_PREFIX.length)}`}
              caption={message}
              leading={<IconDisc icon="table-alert" tone="danger" isSquare />}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
