import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import type {ReactElement} from 'react';
import type {DateTimePickerProps} from '../../src/types/nativeServices';

const INPUT_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

export default function BrowserDateTimePicker({
  isVisible,
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }

  function confirmValue(formData: FormData): void {
    const parts = {
      date: format(value, INPUT_FORMATS.date),
      time: format(value, INPUT_FORMATS.time),
      [mode]: formData.get('value'),
    };
    onConfirm(parse(`${parts.date} ${parts.time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value));
  }

  return (
    <dialog ref={dialog => dialog?.showModal()} onCancel={onCancel} style={{padding: 24, borderRadius: 16}}>
      <form action={confirmValue} style={{display: 'flex', gap: 16}}>
        <input
          aria-label={`Pick a ${mode}`}
          name="value"
          type={mode}
          required
          min={mode === 'date' && minimumDate ? format(minimumDate, INPUT_FORMATS.date) : undefined}
          defaultValue={format(value, INPUT_FORMATS[mode])}
        />
        <button type="submit">OK</button>
      </form>
    </dialog>
  );
}
