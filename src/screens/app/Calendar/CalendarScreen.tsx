import {useState, type ReactElement} from 'react';
import ListToolbar from '../../../components/layout/ListToolbar';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import SplitLayout from '../../../components/layout/SplitLayout';
import FloatingButton from '../../../components/primitives/FloatingButton';
import IconButton from '../../../components/primitives/IconButton';
import SegmentedControl from '../../../components/primitives/SegmentedControl';
import NoSelectionState from '../../../components/states/NoSelectionState';
import CurrentWorkspaceView from '../../../components/workspaces/CurrentWorkspaceView';
import {useCurrentWorkspace} from '../../../hooks/queries/workspaces';
import {useDetailSelection} from '../../../hooks/useDetailSelection';
import type {RootScreenProps} from '../../../types/navigation';
import {toPlainDate} from '../../../utils/dates';
import TaskDetail from '../Tasks/TaskDetail';
import AgendaView from './AgendaView';
import type {CalendarTarget} from './calendarDays';
import EventDetail from './EventDetail';
import MonthView from './MonthView';

const VIEW_SEGMENTS = [
  {value: 'month', label: 'Month'},
  {value: 'agenda', label: 'Agenda'},
] as const;

export default function CalendarScreen({navigation, route}: RootScreenProps<'Calendar'>): ReactElement {
  const hasWorkspace = useCurrentWorkspace() !== undefined;
  const [view, setView] = useState<'month' | 'agenda'>('month');
  const {
    selection: selectedTarget,
    openDetail,
    clearSelection,
  } = useDetailSelection<CalendarTarget>(target =>
    'taskId' in target ? navigation.navigate('Task', target) : navigation.navigate('Event', target),
  );
  const today = toPlainDate(new Date());
  const selectedDate = route.params?.date ?? today;
  const selectDate = (date: string): void => navigation.setParams({date});
  const createEvent = (): void => navigation.navigate('NewEvent', {date: view === 'month' ? selectedDate : today});

  function renderDetail(): ReactElement {
    if (!selectedTarget) {
      return <NoSelectionState icon="calendar-month-outline" noun="event" />;
    }
    return 'taskId' in selectedTarget ? (
      <TaskDetail key={selectedTarget.taskId} {...selectedTarget} onClose={clearSelection} />
    ) : (
      <EventDetail key={selectedTarget.eventId} {...selectedTarget} onClose={clearSelection} />
    );
  }

  const viewProps = {selectedTarget, onOpenTarget: openDetail, onCreateEvent: createEvent};
  return (
    <ScreenLayout
      title="Calendar"
      actions={
        hasWorkspace &&
        view === 'month' && (
          <IconButton
            icon="calendar-today"
            label="Go to today"
            color="on-brand"
            onPress={() => selectDate(toPlainDate(new Date()))}
          />
        )
      }>
      <CurrentWorkspaceView>
        {() => (
          <SplitLayout detail={renderDetail()}>
            <ListToolbar>
              <SegmentedControl segments={VIEW_SEGMENTS} value={view} onChange={setView} />
            </ListToolbar>
            {view === 'month' ? (
              <MonthView selectedDate={selectedDate} onSelectDate={selectDate} {...viewProps} />
            ) : (
              <AgendaView {...viewProps} />
            )}
            <FloatingButton label="New event" onPress={createEvent} />
          </SplitLayout>
        )}
      </CurrentWorkspaceView>
    </ScreenLayout>
  );
}
