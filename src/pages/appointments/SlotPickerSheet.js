import { BottomSheet } from '../../widgets/BottomSheet.js';
import { usePickerSheetProps } from './usePickerSheetProps.js';

/** A `SlotPicker` in a sheet. Mount it only while it is open. */
export const SlotPickerSheet = ({ onClose, ...pickerProps }) => (
  <BottomSheet isVisible onClose={onClose} {...usePickerSheetProps(pickerProps)} />
);
