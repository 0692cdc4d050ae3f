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
import {applyRangeEdits, getRangeEdits, NO_RANGE_EDITS} from './rangeEdits';

interface AllowListFormProps {
  savedRanges: string[];
  callerIp: string;
}

function isLockoutError(error: unknown): boolean {
  return hasErrorCode(error, 'allow_list_excludes_caller');
}

/** Changes are saved together, because the first entry alone would lock out every other office. */
export default function AllowListForm({savedRanges, callerIp}: AllowListFormProps): ReactElement {
  const updateOrganisation = useUpdateOrganisation();
  const [edits, setEdits] = useState(NO_RANGE_EDITS);
  const ipAllowList = applyRangeEdits(savedRanges, edits);
  const hasChanges = ipAllowList.join() !== savedRanges.join();
  const clearEdits = (): void => setEdits(NO_RANGE_EDITS);
  useUnsavedChangesGuard(hasChanges);

  function changeRanges(ranges: string[]): void {
    updateOrganisation.reset();
    setEdits(getRangeEdits(savedRanges, ranges));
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
        onConfirm={() => updateOrganisation.mutateAsync({ipAllowList, confirmLockout: true}, {onSuccess: clearEdits})}
      />,
    );
  }

  function saveList(): void {
    updateOrganisation.mutate(
      {ipAllowList},
      {onSuccess: clearEdits, onError: error => isLockoutError(error) && confirmLockout()},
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
      {!isLockoutError(updateOrganisation.error) && (
        <ErrorNotice
          error={updateOrganisation.error}
          messages={{validation_failed: 'Remove the networks marked “Not valid”, then save again.'}}
        />
      )}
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
