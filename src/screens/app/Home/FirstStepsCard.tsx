import type {ReactElement} from 'react';
import {View} from 'react-native';
import IconButton from '../../../components/primitives/IconButton';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import ProgressBar from '../../../components/primitives/ProgressBar';
import RowGroup from '../../../components/primitives/RowGroup';
import SectionTitle from '../../../components/primitives/SectionTitle';
import Text from '../../../components/primitives/Text';
import {useFirstStepsSync} from '../../../hooks/queries/home';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {dismissFirstSteps} from '../../../stores/useFirstStepsStore';
import type {FirstStep} from './useFirstSteps';

interface FirstStepsCardProps {
  steps: FirstStep[];
}

function renderStep({icon, isDone, ...rowProps}: FirstStep): ReactElement {
  const {title} = rowProps;
  return isDone ? (
    <ListRow
      key={title}
      title={title}
      leading={<IconDisc icon="check" tone="success" />}
      status={{label: 'Done', tone: 'success'}}
    />
  ) : (
    <ListRow key={title} {...rowProps} leading={<IconDisc icon={icon} />} hasChevron needsConnection />
  );
}

export default function FirstStepsCard({steps}: FirstStepsCardProps): ReactElement {
  useFirstStepsSync();
  const {organisation} = useCurrentUser();
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <RowGroup>
      <View className="gap-2.5 p-3.5">
        <View className="-mr-2.5 flex-row items-start">
          <View className="flex-1">
            <SectionTitle>{`Set up ${organisation.name}`}</SectionTitle>
            <Text variant="caption">{`${doneCount} of ${steps.length} steps done`}</Text>
          </View>
          <IconButton icon="close" label="Hide the first steps" onPress={dismissFirstSteps} />
        </View>
        <ProgressBar label="First steps" fraction={doneCount / steps.length} />
      </View>
      {steps.map(renderStep)}
    </RowGroup>
  );
}
