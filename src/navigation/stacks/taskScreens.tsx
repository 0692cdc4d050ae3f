import EditTaskScreen from '../../screens/app/Tasks/EditTaskScreen';
import NewTaskScreen from '../../screens/app/Tasks/NewTaskScreen';
import TaskScreen from '../../screens/app/Tasks/TaskScreen';
import TasksScreen from '../../screens/app/Tasks/TasksScreen';
import {RootStack} from '../RootStack';

export const taskScreens = (
  <>
    <RootStack.Screen name="Tasks" component={TasksScreen} />
    <RootStack.Screen name="Task" component={TaskScreen} />
    <RootStack.Screen name="NewTask" component={NewTaskScreen} />
    <RootStack.Screen name="EditTask" component={EditTaskScreen} />
  </>
);
