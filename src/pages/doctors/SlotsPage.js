import { formatPaise } from '@kushal/domain/common/money.js';
import { getKolkataDate } from '@kushal/domain/common/time.js';
import {
  getEntryKey,
  groupWeeklySessions,
  removeScheduleEntry,
} from '@kushal/domain/doctors/editSchedule.js';
import { PAEDIATRICIAN } from '@kushal/domain/doctors/specializations.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useUpdateDoctorSettingsMutation } from '../../database/doctors/practiceApi.js';
import { useLiveDoctor } from '../../hooks/useLiveDoctor.js';
import { useNow } from '../../hooks/useNow.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { selectUserId } from '../../selectors/session.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { Card } from '../../widgets/Card.js';
import { OnCallSwitch } from '../../widgets/doctors/OnCallSwitch.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';
import { LeaveRow } from './LeaveRow.js';
import { SessionRow } from './SessionRow.js';
import { useScheduleEditor } from './useScheduleEditor.js';

const PracticeCard = ({ doctor }) => {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const [updateSettings] = useUpdateDoctorSettingsMutation();

  return (
    <Card isList>
      {doctor.specialization === PAEDIATRICIAN && <OnCallSwitch doctor={doctor} />}
      <SwitchRow
        icon="calendar-check-outline"
        title={t('slots.autoConfirm')}
        subtitle={t('slots.autoConfirmHint')}
        value={doctor.autoConfirm}
        onChange={autoConfirm => updateSettings({ autoConfirm }).unwrap()}
      />
      <ListRow
        icon="hospital-building"
        title={t('clinic.title')}
        subtitle={joinDetails(doctor.clinicLocality, formatPaise(doctor.feePaise))}
        onPress={() => navigation.navigate(DOCTOR_ROUTES.CLINIC_FORM)}
      />
      <ListRow
        icon="check-decagram-outline"
        title={t('application.title')}
        subtitle={`${doctor.council} ${doctor.regNumber}`}
        onPress={() => navigation.navigate(DOCTOR_ROUTES.DOCTOR_APPLICATION)}
      />
      <ListRow
        icon="eye-outline"
        title={t('slots.publicProfile')}
        onPress={() => navigation.navigate(DOCTOR_ROUTES.DOCTOR_PROFILE, { doctorId: doctor.id })}
      />
    </Card>
  );
};

const WeeklyHours = ({ template }) => {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const addHours = () => navigation.navigate(DOCTOR_ROUTES.SESSION_FORM);

  if (template.length === 0) {
    return (
      <EmptyState
        pictogram="alarm"
        title={t('slots.emptyTitle')}
        message={t('slots.emptyMessage')}
        actionLabel={t('slots.addHours')}
        actionIcon="plus"
        onAction={addHours}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('slots.weekly')} subtitle={t('slots.weeklyHint')} />
      <Card isList>
        {groupWeeklySessions(template).map(session => (
          <SessionRow key={getEntryKey(session)} session={session} />
        ))}
        <ListRow icon="plus" color="primary" title={t('slots.addHours')} onPress={addHours} />
      </Card>
    </>
  );
};

const Exceptions = ({ exceptions, onRemove }) => {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const today = getKolkataDate(useNow());
  const currentExceptions = exceptions
    .filter(({ date, endDate = date }) => endDate >= today)
    .sort((first, second) => (first.date < second.date ? -1 : 1));

  return (
    <Card isList>
      {currentExceptions.map(entry =>
        entry.kind === 'leave' ? (
          <LeaveRow key={getEntryKey(entry)} leave={entry} onRemove={() => onRemove(entry)} />
        ) : (
          <SessionRow key={getEntryKey(entry)} session={entry} />
        )
      )}
      <ListRow
        icon="plus"
        color="primary"
        title={t('slots.addLeave')}
        onPress={() => navigation.navigate(DOCTOR_ROUTES.LEAVE_FORM)}
      />
      <ListRow
        icon="plus"
        color="primary"
        title={t('slots.addExtra')}
        onPress={() => navigation.navigate(DOCTOR_ROUTES.SESSION_FORM, { isExtra: true })}
      />
    </Card>
  );
};

/** The doctor's Slots tab: the weekly template, its exceptions and the booking settings. */
export const SlotsPage = () => {
  const { t } = useTranslation('doctors');
  const { currentData: doctor } = useLiveDoctor(useSelector(selectUserId));
  const { scheduleQuery, changeSchedule } = useScheduleEditor();
  const removeLeave = leave => changeSchedule(schedule => removeScheduleEntry(schedule, leave));

  return (
    <Page title={t('tabs.Slots')}>
      <QueryView query={scheduleQuery} skeleton={<Skeleton leading="none" />}>
        {({ template, exceptions }) => (
          <>
            <WeeklyHours template={template} />
            <SectionHeader title={t('slots.exceptions')} />
            <Exceptions exceptions={exceptions} onRemove={removeLeave} />
            {doctor && <SectionHeader title={t('slots.practice')} />}
            {doctor && <PracticeCard doctor={doctor} />}
          </>
        )}
      </QueryView>
    </Page>
  );
};
