import type {ReactElement} from 'react';
import ErrorNotice from '../../../../components/forms/ErrorNotice';
import {useEditorForm} from '../../../../components/forms/useEditorForm';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import {useDeleteWidget, useSaveWidget} from '../../../../hooks/queries/managedDashboards';
import type {RootScreenProps} from '../../../../types/navigation';
import {confirmDeletion} from '../confirmDeletion';
import WidgetFields from './WidgetFields';
import {toWidgetForm, toWidgetSettings} from './widgetForm';

export default function WidgetEditorScreen({navigation, route}: RootScreenProps<'WidgetEditor'>): ReactElement {
  const {dashboardId, widget} = route.params;
  const saveWidget = useSaveWidget(dashboardId, widget);
  const deleteWidget = useDeleteWidget();
  const form = useEditorForm(toWidgetForm(widget));

  function leaveEditor(): void {
    form.markSaved();
    navigation.goBack();
  }

  function confirmWidgetDeletion(widgetId: string): void {
    confirmDeletion({
      title: 'Delete this widget?',
      message: 'It disappears for everyone, also from Home. The metric keeps its values.',
      onConfirm: () => deleteWidget.mutateAsync(widgetId).then(leaveEditor),
    });
  }

  return (
    <ScreenLayout title={widget ? 'Edit widget' : 'New widget'}>
      <ScrollContent isForm>
        <WidgetFields form={form} />
        <ErrorNotice error={saveWidget.error} messages={{conflict: 'A dashboard can hold at most 60 widgets.'}} />
        <Button
          label={widget ? 'Save changes' : 'Add widget'}
          needsConnection
          isLoading={saveWidget.isPending}
          onPress={form.handleSubmit(fields => saveWidget.mutate(toWidgetSettings(fields), {onSuccess: leaveEditor}))}
        />
        {widget && (
          <Button
            variant="dangerSubtle"
            label="Delete widget"
            needsConnection
            onPress={() => confirmWidgetDeletion(widget.id)}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
