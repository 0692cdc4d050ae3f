import type {Currency, UserReference} from '../../../../api/generated';

export interface AttachmentReference {
  id: string;
  name: string;
}

export interface OrderValues {
  supplier: string;
  description: string;
  /** As typed. */
  amountText: string;
  currency: Currency | null;
  approver: UserReference | null;
  attachment: AttachmentReference | null;
}
