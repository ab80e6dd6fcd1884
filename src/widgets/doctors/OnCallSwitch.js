import { listEmergencySlots } from '@kushal/domain/doctors/freeSlots.js';
import { useTranslation } from 'react-i18next';

import { useUpdateDoctorSettingsMutation } from '../../database/doctors/practiceApi.js';
import { useNow } from '../../hooks/useNow.js';
import { SwitchRow } from '../SwitchRow.js';

/** A paediatrician's "On call" switch. It says when being on call offers parents no slot. */
export const OnCallSwitch = ({ doctor }) => {
  const { t } = useTranslation('doctors');
  const now = useNow();
  const [updateSettings] = useUpdateDoctorSettingsMutation();
  const hasNoSlots = doctor.pediatricEmergency && listEmergencySlots(doctor, now).length === 0;

  return (
    <SwitchRow
      icon="alarm-light-outline"
      title={t('slots.onCall')}
      subtitle={t(hasNoSlots ? 'slots.onCallNoSlots' : 'slots.onCallHint')}
      value={doctor.pediatricEmergency}
      onChange={pediatricEmergency => updateSettings({ pediatricEmergency }).unwrap()}
    />
  );
};
