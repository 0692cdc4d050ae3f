import {useState, type ReactElement} from 'react';
import {hasErrorCode} from '../../../../api/ApiError';
import ErrorNotice from '../../../../components/forms/ErrorNotice';
import {useUnsavedChangesGuard} from '../../../../components/forms/useUnsavedChangesGuard';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import Notice from '../../../../components/primitives/Notice';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useUpdateOrganisation} from '../../../../hooks/queries/organisation';
import {openSheet} from '../../../../stores/useSheetStore';
import CallerAddressCard from './CallerAddressCard';
import IpRangeList from './IpRangeList';

interface AllowListFormProps {
  savedRanges: string[];
  callerIp: string;
}

/** Changes are saved together, because the first entry alone would lock out every other office. */
export default function AllowListForm({savedRanges, callerIp}: AllowListFormProps): ReactElement {
  const updateOrganisation = useUpdateOrganisation();
  const [draftRanges, setDraftRanges] = useState<string[] | null>(null);
  const ipAllowList = draftRanges ?? savedRanges;
  const hasChanges = ipAllowList.join() !== savedRanges.join();
  const isLockoutError = (error: unknown): boolean => hasErrorCode(error, 'allow_list_excludes_caller');
  const clearDraft = (): void => setDraftRanges(null);
  useUnsavedChangesGuard(hasChanges);

  function changeRanges(ranges: string[]): void {
    updateOrganisation.reset();
    setDraftRanges([...new Set(ranges)]);
  }

  function confirmLockout(): void {
    openSheet(
      <ConfirmActionSheet
        icon="lock-alert-outline"
        isDestructive
        needsConnection
        title="This list locks you out"
        message={`Your address, ${callerIp}, is not on it. You lose access at once, until you connect from a listed network.`}
        confirmLabel="Save anyway"
        onConfirm={() => updateOrganisation.mutateAsync({ipAllowList, confirmLockout: true}, {onSuccess: clearDraft})}
      />,
    );
  }

  function saveList(): void {
    updateOrganisation.mutate(
      {ipAllowList},
      {onSuccess: clearDraft, onError: error => isLockoutError(error) && confirmLockout()},
    );
  }

  return (
    <ScrollContent isForm>
      {savedRanges.length === 0 ? (
        <Notice
          icon="earth"
          message="Every network is allowed. Once you save a list, Portico works only from the networks on it."
        />
      ) : (
        <Notice
          tone="success"
          icon="shield-check-outline"
          message="Portico works only from the networks on the list. Elsewhere, people need your VPN."
        />
      )}
      <CallerAddressCard callerIp={callerIp} ranges={ipAllowList} onChange={changeRanges} />
      <IpRangeList ranges={ipAllowList} saveError={updateOrganisation.error} onChange={changeRanges} />
      {!isLockoutError(updateOrganisation.error) && <ErrorNotice error={updateOrganisation.error} />}
      <Button
        label="Save list"
        needsConnection
        isDisabled={!hasChanges}
        isLoading={updateOrganisation.isPending}
        onPress={saveList}
      />
    </ScrollContent>
  );
}
