import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import type {Currency} from '../../../../api/generated';
import SelectField from '../../../../components/forms/SelectField';
import TextField from '../../../../components/forms/TextField';
import OptionPickerSheet from '../../../../components/sheets/OptionPickerSheet';
import {openSheet} from '../../../../stores/useSheetStore';
import {formatAmount, parseAmount} from '../../../../utils/money';
import type {OrderValues} from './orderValues';

const COMMON_CODES = ['EUR', 'GBP', 'USD'];
const MAX_AMOUNT_LENGTH = 40;

interface AmountFieldsProps {
  control: Control<OrderValues>;
  currencies: Currency[];
}

function validateAmount(amountText: string, {currency}: OrderValues): string | undefined {
  if (amountText.trim() === '') {
    return 'Enter the amount.';
  }
  return currency ? parseAmount(amountText, currency).errorMessage : undefined;
}

export default function AmountFields({control, currencies}: AmountFieldsProps): ReactElement {
  const currencyInput = useController({
    control,
    name: 'currency',
    rules: {required: 'Choose a currency.', deps: 'amountText'},
  });
  const amountInput = useController({control, name: 'amountText', rules: {validate: validateAmount}});
  const currency = currencyInput.field.value;
  const amount = currency && parseAmount(amountInput.field.value, currency).amount;

  function openCurrencyPicker(): void {
    const options = currencies.map(({code, name}) => ({value: code, label: code, caption: name}));
    const commonOptions = options.filter(option => COMMON_CODES.includes(option.value));
    openSheet(
      <OptionPickerSheet
        title="Currency"
        options={[...new Set([...commonOptions, ...options])]}
        value={currency?.code}
        onPick={pickedCode => currencyInput.field.onChange(currencies.find(({code}) => code === pickedCode))}
      />,
    );
  }

  return (
    <>
      <SelectField
        label="Currency"
        isRequired
        icon="cash-multiple"
        valueLabel={currency ? `${currency.code} · ${currency.name}` : undefined}
        errorMessage={currencyInput.fieldState.error?.message}
        onPress={openCurrencyPicker}
      />
      <TextField
        ref={amountInput.field.ref}
        label="Amount"
        isRequired
        icon="calculator-variant-outline"
        keyboardType="decimal-pad"
        maxLength={MAX_AMOUNT_LENGTH}
        value={amountInput.field.value}
        hint={currency && amount ? `Read as ${formatAmount({amount, currency: currency.code})}` : undefined}
        errorMessage={amountInput.fieldState.error?.message}
        onChangeText={amountInput.field.onChange}
      />
    </>
  );
}
