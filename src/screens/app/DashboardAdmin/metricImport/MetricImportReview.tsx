import {useState, type ReactElement} from 'react';
import {hasErrorCode} from '../../../../api/ApiError';
import CsvErrorList from '../../../../components/forms/CsvErrorList';
import Button from '../../../../components/primitives/Button';
import Notice from '../../../../components/primitives/Notice';
import RowGroup from '../../../../components/primitives/RowGroup';
import RowsSkeleton from '../../../../components/skeleton/RowsSkeleton';
import QueryFallback from '../../../../components/states/QueryFallback';
import {useImportMetricPoints, useMetricImportPreview, type ImportFields} from '../../../../hooks/queries/metrics';
import {formatCount} from '../../../../utils/text';
import PointRow from '../PointRow';
import ImportColumns from './ImportColumns';
import ImportQuestionCard from './ImportQuestionCard';

interface MetricImportReviewProps {
  filePath: string;
  metricKey: string;
  onImported: () => void;
}

export default function MetricImportReview({filePath, metricKey, onImported}: MetricImportReviewProps): ReactElement {
  const [choices, setChoices] = useState<ImportFields>({});
  const fields = {...choices, metricKey};
  const previewQuery = useMetricImportPreview(filePath, fields);
  const importPoints = useImportMetricPoints(filePath);
  const addChoices = (newChoices: ImportFields): void => setChoices({...choices, ...newChoices});

  function renderResult(): ReactElement {
    const {question, preview, importedCount = 0, skippedCount = 0} = previewQuery.data ?? {};
    if (hasErrorCode(previewQuery.error, 'validation_failed', 'file_too_large')) {
      return <CsvErrorList error={previewQuery.error} />;
    }
    if (question) {
      return <ImportQuestionCard question={question} onChoose={value => addChoices({[question.field]: value})} />;
    }
    if (!preview) {
      return <QueryFallback query={previewQuery} skeleton={<RowsSkeleton />} />;
    }
    const columns = <ImportColumns preview={preview} onChange={addChoices} />;
    if (importedCount === 0) {
      return (
        <>
          {columns}
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            message={`The column “${preview.valueColumn}” has no values.`}
          />
        </>
      );
    }
    const skippedNote =
      skippedCount > 0 ? `${formatCount(skippedCount, 'row')} will be skipped (no value, or a total). ` : '';
    return (
      <>
        {columns}
        <RowGroup
          caption={
            importedCount > preview.rows.length ? 'The first rows, as they were read' : 'The rows as they were read'
          }>
          {preview.rows.map(row => (
            <PointRow key={row.rowNumber} point={row} note={`Row ${row.rowNumber}`} />
          ))}
        </RowGroup>
        <Notice message={`${skippedNote}Existing values with the same date and label are replaced.`} />
        <CsvErrorList error={importPoints.error} />
        <Button
          label={`Import ${formatCount(importedCount, 'value')}`}
          needsConnection
          isLoading={importPoints.isPending}
          onPress={() => importPoints.mutate(fields, {onSuccess: onImported})}
        />
      </>
    );
  }

  return (
    <>
      {renderResult()}
      {Object.keys(choices).length > 0 && (
        <Button variant="link" icon="restore" label="Undo my choices" onPress={() => setChoices({})} />
      )}
    </>
  );
}
