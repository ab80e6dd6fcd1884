import { useTranslation } from 'react-i18next';

import { useSlotSelection } from '../../hooks/useSlotSelection.js';
import { SlotButton } from '../../widgets/doctors/SlotButton.js';
import { SlotPicker } from '../../widgets/doctors/SlotPicker.js';

/** Returns the `BottomSheet` props that show a `SlotPicker`. */
export const usePickerSheetProps = ({ doctor, mode, labelKey, onSelect }) => {
  const { t } = useTranslation('doctors');
  const selection = useSlotSelection(doctor, mode);

  return {
    title: t('picker.choose'),
    footer: <SlotButton slot={selection.selectedSlot} labelKey={labelKey} onPress={onSelect} />,
    children: <SlotPicker selection={selection} />,
  };
};
