import moment from 'moment';
import { Modal } from 'react-native';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

const formatBound = (mode, date) =>
  mode === 'date' && date ? moment(date).format(INPUT_FORMATS.date) : undefined;

/** Returns `value` with its date or its time replaced by the input's `text`. */
const mergeInput = (mode, value, text) => {
  const date = mode === 'date' ? text : moment(value).format(INPUT_FORMATS.date);
  const time = mode === 'time' ? text : moment(value).format(INPUT_FORMATS.time);
  return new Date(`${date}T${time}`);
};

/** A dialog around the browser's own date or time input. */
export const BrowserDatePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const submitForm = event => {
    event.preventDefault();
    onConfirm(mergeInput(mode, value, new FormData(event.currentTarget).get('value')));
  };

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={styles.backdrop}>
        <form style={styles.dialog} onSubmit={submitForm}>
          <input
            required
            name="value"
            type={mode}
            data-testid="date-picker"
            defaultValue={moment(value).format(INPUT_FORMATS[mode])}
            min={formatBound(mode, minimumDate)}
            max={formatBound(mode, maximumDate)}
            style={styles.input}
          />
          <button type="button" style={styles.button} onClick={onCancel}>
            {cancelLabel}
          </button>
          <button type="submit" style={styles.button}>
            {confirmLabel}
          </button>
        </form>
      </div>
    </Modal>
  );
};

const styles = {
  backdrop: { flex: 1, display: 'grid', placeItems: 'center', background: '#1E2A3A80' },
  dialog: {
    display: 'grid',
    gridTemplateColumns: '1fr 1fr',
    gap: 12,
    width: 248,
    padding: 20,
    borderRadius: 12,
    background: 'white',
  },
  input: { gridColumn: 'span 2', padding: 12, font: '20px HindSiliguri-Regular, sans-serif' },
  button: {
    height: 48,
    border: 0,
    background: 'none',
    color: '#C2410C',
    font: '16px HindSiliguri-SemiBold, sans-serif',
  },
};
