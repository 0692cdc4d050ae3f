import {useState, type ReactElement} from 'react';
import type {PurchaseOrder} from '../../../api/generated';
import TextField from '../../../components/forms/TextField';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import {MAX_TEXT_LENGTH} from '../../../config/limits';
import {useRejectOrder} from '../../../hooks/queries/purchaseOrders';
import {createRequiredRule} from '../../../utils/fieldRules';

const validateComment = createRequiredRule('Say why you are rejecting this order.', MAX_TEXT_LENGTH);

interface RejectOrderSheetProps {
  order: PurchaseOrder;
  initialComment: string;
  onChangeComment: (comment: string) => void;
}

export default function RejectOrderSheet({
  order,
  initialComment,
  onChangeComment,
}: RejectOrderSheetProps): ReactElement {
  const rejectOrder = useRejectOrder();
  const [comment, setComment] = useState(initialComment);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorMessage = validateComment(comment);

  function changeComment(newComment: string): void {
    setComment(newComment);
    onChangeComment(newComment);
  }

  function submitRejection(): false | Promise<unknown> {
    setIsSubmitted(true);
    return !errorMessage && rejectOrder.mutateAsync({orderId: order.id, comment});
  }

  return (
    <ConfirmActionSheet
      icon="close"
      isDestructive
      needsConnection
      title={`Reject ${order.number}?`}
      message={`${order.requesterName} will be told. This can't be changed.`}
      confirmLabel="Reject"
      onConfirm={submitRejection}>
      <TextField
        label="Comment"
        isRequired
        multiline
        value={comment}
        errorMessage={isSubmitted ? errorMessage : undefined}
        onChangeText={changeComment}
      />
    </ConfirmActionSheet>
  );
}
