import type {ReactElement} from 'react';
import Avatar from '../../../../components/primitives/Avatar';
import ListRow from '../../../../components/primitives/ListRow';
import {formatDayAndTime} from '../../../../utils/dates';
import {joinCaption} from '../../../../utils/text';
import type {ActivitySummary} from './activityLabels';

interface ActivityRowProps {
  activity: ActivitySummary;
}

export default function ActivityRow({activity}: ActivityRowProps): ReactElement {
  const {description, actorName, at, repeatCount} = activity;
  return (
    <ListRow
      title={description}
      isTitleUnabridged
      caption={joinCaption(actorName, formatDayAndTime(at), repeatCount > 1 && `${repeatCount} times`)}
      leading={<Avatar name={actorName} />}
    />
  );
}
