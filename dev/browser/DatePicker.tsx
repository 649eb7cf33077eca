import {useState} from 'react';

import type {DatePickerProps} from '@infra/device/views';

function openDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function DatePicker({initialDate, labels, onConfirm, onCancel}: DatePickerProps) {
  const [date, setDate] = useState(initialDate);

  return (
    <dialog
      ref={openDialog}
      className="system-panel date-dialog"
      aria-label={labels.title}
      onCancel={onCancel}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(date);
        }}
      >
        <label>
          {labels.title}
          <input
            type="date"
            required
            max="9999-12-31"
            value={date}
            onChange={event => setDate(event.target.value)}
          />
        </label>
        <div className="actions">
          <button type="button" onClick={onCancel}>
            {labels.cancel}
          </button>
          <button type="submit">{labels.confirm}</button>
        </div>
      </form>
    </dialog>
  );
}
