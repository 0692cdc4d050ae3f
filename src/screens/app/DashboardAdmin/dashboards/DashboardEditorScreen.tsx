import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {Role, type Dashboard} from '../../../../api/generated';
import {AUDIENCE_LABELS} from '../../../../components/dashboards/widgetLabels';
import ErrorNotice from '../../../../components/forms/ErrorNotice';
import FormTextField from '../../../../components/forms/FormTextField';
import OptionField from '../../../../components/forms/OptionField';
import {useEditorForm} from '../../../../components/forms/useEditorForm';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import {useSaveDashboard} from '../../../../hooks/queries/managedDashboards';
import {useWorkspaces} from '../../../../hooks/queries/workspaces';
import type {RootScreenProps} from '../../../../types/navigation';
import {createRequiredRule} from '../../../../utils/fieldRules';

const ROLE_OPTIONS = Object.values(Role).map(role => ({value: role, label: AUDIENCE_LABELS[role]}));

type DashboardForm = Pick<Dashboard, 'title' | 'minimumRole' | 'workspaceId'>;

export default function DashboardEditorScreen({navigation, route}: RootScreenProps<'DashboardEditor'>): ReactElement {
  const {id: dashboardId, title = '', minimumRole = 'member', workspaceId = null} = route.params.dashboard ?? {};
  const workspaceOptions = useWorkspaces().data?.map(({id, name}) => ({value: id, label: name})) ?? [];
  const saveDashboard = useSaveDashboard(route.params.dashboard);
  const {control, handleSubmit, markSaved} = useEditorForm<DashboardForm>({title, minimumRole, workspaceId});

  function leaveEditor(savedDashboard: Dashboard): void {
    markSaved();
    if (dashboardId) {
      navigation.goBack();
    } else {
      navigation.replace('AdminDashboard', {dashboardId: savedDashboard.id});
    }
  }

  return (
    <ScreenLayout title={dashboardId ? 'Title and audience' : 'New dashboard'}>
      <ScrollContent isForm>
        <FormTextField
          control={control}
          name="title"
          rule={createRequiredRule('Enter a title.')}
          label="Title"
          isRequired
          icon="chart-box-outline"
          placeholder="Such as Sales"
        />
        <Controller
          control={control}
          name="minimumRole"
          render={({field}) => (
            <OptionField
              label="Who can see it"
              icon="account-eye-outline"
              options={ROLE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {workspaceOptions.length > 0 && (
          <Controller
            control={control}
            name="workspaceId"
            render={({field}) => (
              <OptionField
                label="Limit to a workspace"
                hint="Administrators outside it do not see the dashboard either."
                placeholder="No limit"
                icon="account-group-outline"
                options={workspaceOptions}
                value={field.value}
                onChange={field.onChange}
                onClear={() => field.onChange(null)}
              />
            )}
          />
        )}
        <ErrorNotice error={saveDashboard.error} />
        <Button
          label={dashboardId ? 'Save changes' : 'Create dashboard'}
          needsConnection
          isLoading={saveDashboard.isPending}
          onPress={handleSubmit(fields => saveDashboard.mutate(fields, {onSuccess: leaveEditor}))}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
