import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ImportQuestion, ImportQuestionOptionsItem} from '../../../../api/generated';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import Text from '../../../../components/primitives/Text';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {formatPointTime} from '../../../../utils/metricDates';

const QUESTION_TITLES: Record<ImportQuestion['field'], string> = {
  dateColumn: 'Which column holds the dates?',
  valueColumn: 'Which column holds the values?',
  labelColumn: 'Which column tells rows with the same date apart?',
  dateOrder: 'How are the dates written?',
  decimalMark: 'How are the numbers written?',
};

const FORMAT_LABELS: Record<string, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
  year_first: 'Year first',
  point: 'With a decimal point',
  comma: 'With a decimal comma',
};

interface ImportQuestionCardProps {
  question: ImportQuestion;
  onChoose: (value: string) => void;
}

/** Uses whole numbers only, since a point or a comma would be as ambiguous as the cell. */
function describeNumber(value: number): string {
  return Number.isInteger(value) ? `It means ${value}` : `It is between ${Math.floor(value)} and ${Math.ceil(value)}`;
}

function describeOption(
  {field}: ImportQuestion,
  {value, example}: ImportQuestionOptionsItem,
): {title: string; caption: string} {
  const formatLabel = FORMAT_LABELS[value] ?? value;
  if (field === 'dateOrder') {
    return {title: formatLabel, caption: `It means ${formatPointTime({date: example.slice(0, 10), time: null})}`};
  }
  if (field === 'decimalMark') {
    return {title: formatLabel, caption: describeNumber(Number(example))};
  }
  return {title: value, caption: example && `Such as ${example}`};
}

export default function ImportQuestionCard({question, onChoose}: ImportQuestionCardProps): ReactElement {
  const {field, ambiguousCell, options} = question;
  useAnnouncement(QUESTION_TITLES[field]);
  return (
    <View className="gap-1.5">
      <Text role="heading" aria-live="polite" variant="cardTitle">
        {QUESTION_TITLES[field]}
      </Text>
      {ambiguousCell && (
        <Text className="mb-1 text-foreground-muted">{`“${ambiguousCell.text}” in row ${ambiguousCell.rowNumber} can be read in more than one way.`}</Text>
      )}
      <RowGroup>
        {options.map(option => (
          <ListRow
            key={option.value}
            {...describeOption(question, option)}
            hasChevron
            needsConnection
            onPress={() => onChoose(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
