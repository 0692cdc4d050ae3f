import type {PurchaseOrderStatus} from '../../../api/generated';
import type {StatusChipProps} from '../../../components/primitives/StatusChip';

export const ORDER_STATUS_CHIPS: Record<PurchaseOrderStatus, StatusChipProps> = {
  pending: {label: 'Pending', tone: 'warning', icon: 'timer-sand'},
  approved: {label: 'Approved', tone: 'success', icon: 'check'},
  rejected: {label: 'Rejected', tone: 'danger', icon: 'close'},
};

export const INELIGIBLE_APPROVER_MESSAGE = 'That person can no longer approve orders. Choose someone else.';
