import { useTranslation } from 'react-i18next';

import {
  useRescheduleAppointmentMutation,
  useWatchAppointmentQuery,
} from '../../database/appointments/appointmentsApi.js';
import { useLiveDoctor } from '../../hooks/useLiveDoctor.js';
import { useSlotSelection } from '../../hooks/useSlotSelection.js';
import { Card } from '../../widgets/Card.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { SlotButton } from '../../widgets/doctors/SlotButton.js';
import { SlotPicker } from '../../widgets/doctors/SlotPicker.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { TimeRow } from './TimeRow.js';

/** Params: appointmentId. */
export const ReschedulePage = ({ navigation, route }) => {
  const { t } = useTranslation('appointments');
  const { appointmentId } = route.params;
  const appointmentQuery = useWatchAppointmentQuery(appointmentId);
  const appointment = appointmentQuery.currentData;
  const doctorQuery = useLiveDoctor(appointment?.doctorId);
  const selection = useSlotSelection(doctorQuery.currentData, appointment?.mode);
  const [rescheduleAppointment] = useRescheduleAppointmentMutation();

  const moveToSlot = async ({ start, mode }) => {
    await rescheduleAppointment({ appointmentId, start, mode }).unwrap();
    navigation.goBack();
  };

  return (
    <Page
      title={t('detail.reschedule')}
      footer={
        <SlotButton
          slot={selection.selectedSlot}
          labelKey="appointments:reschedule.move"
          onPress={moveToSlot}
        />
      }
    >
      <QueryView query={appointment ? doctorQuery : appointmentQuery} skeleton={<DetailSkeleton />}>
        {doctor => (
          <>
            <Card isList>
              <TimeRow appointment={appointment} overline={t('reschedule.current')} />
            </Card>
            <SlotPicker selection={selection} />
            {!doctor.autoConfirm && <Notice message={t('reschedule.needsConfirmation')} />}
          </>
        )}
      </QueryView>
    </Page>
  );
};
