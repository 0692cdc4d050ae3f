import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Currency} from '../../../../api/generated';
import FormTextField from '../../../../components/forms/FormTextField';
import {useEditorForm} from '../../../../components/forms/useEditorForm';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import {MAX_TEXT_LENGTH} from '../../../../config/limits';
import {useClientId} from '../../../../hooks/useClientId';
import {openSheet} from '../../../../stores/useSheetStore';
import {createRequiredRule} from '../../../../utils/fieldRules';
import {parseAmount} from '../../../../utils/money';
import AmountFields from './AmountFields';
import ApproverField from './ApproverField';
import AttachmentField from './AttachmentField';
import type {OrderValues} from './orderValues';
import SendOrderSheet from './SendOrderSheet';
import {useAttachmentUpload} from './useAttachmentUpload';

interface OrderFormProps {
  currencies: Currency[];
  initialCurrencyCode: string | undefined;
  onCreated: () => void;
}

export default function OrderForm({currencies, initialCurrencyCode, onCreated}: OrderFormProps): ReactElement {
  const {clientId} = useClientId();
  const {control, handleSubmit, markSaved} = useEditorForm<OrderValues>({
    supplier: '',
    description: '',
    amountText: '',
    currency: currencies.find(({code}) => code === initialCurrencyCode) ?? null,
    approver: null,
    attachment: null,
  });
  const {field: attachmentField} = useController({control, name: 'attachment'});
  const upload = useAttachmentUpload(attachmentField.onChange);

  function leaveForm(): void {
    markSaved();
    onCreated();
  }

  const submitForm = handleSubmit(({supplier, description, amountText, currency, approver, attachment}) => {
    const amount = currency && parseAmount(amountText, currency).amount;
    if (currency && amount && approver) {
      const newOrder = {
        clientId,
        supplier: supplier.trim(),
        description: description.trim(),
        amount,
        currency: currency.code,
        approverId: approver.id,
        attachmentDocId: attachment?.id,
      };
      openSheet(
        <SendOrderSheet
          newOrder={newOrder}
          approverName={approver.name}
          attachmentName={attachment?.name ?? null}
          onSent={leaveForm}
        />,
      );
    }
  });

  return (
    <ScrollContent isForm>
      <FormTextField
        control={control}
        name="supplier"
        rule={createRequiredRule('Enter the supplier.')}
        label="Supplier"
        isRequired
        icon="store-outline"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="description"
        rule={createRequiredRule('Say what the order is for.', MAX_TEXT_LENGTH)}
        label="Description"
        isRequired
        multiline
        placeholder="What is being bought, and why"
      />
      <AmountFields control={control} currencies={currencies} />
      <ApproverField control={control} />
      <AttachmentField value={attachmentField.value} upload={upload} onChange={attachmentField.onChange} />
      <Button
        label="Send for approval"
        needsConnection
        isDisabled={upload.progress !== undefined}
        onPress={submitForm}
      />
    </ScrollContent>
  );
}
