import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { CHAT_ROUTES } from '../../routes/chat.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { selectActiveRole, selectRole, selectUserId } from '../../selectors/session.js';
import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { IdentityCard } from './IdentityCard.js';
import { LanguageRow } from './LanguageRow.js';
import { LinkList } from './LinkList.js';
import { RoleSwitchButton } from './RoleSwitchButton.js';
import { SignOutButton } from './SignOutButton.js';

const PATIENT_LINKS = [
  { routeName: ORDER_ROUTES.ORDERS, icon: 'package-variant-closed' },
  { routeName: APPOINTMENT_ROUTES.APPOINTMENTS, icon: 'calendar-check-outline' },
  { routeName: REMINDER_ROUTES.REMINDERS, icon: 'alarm' },
  { routeName: CHAT_ROUTES.CHAT_THREADS, icon: 'chat-outline' },
  { routeName: DIAGNOSTIC_ROUTES.LAB_REQUESTS, icon: 'flask-outline' },
];

const DOCTOR_LINKS = [{ routeName: RECORD_ROUTES.SHARED_RECORDS, icon: 'folder-account-outline' }];

const SETTING_LINKS = [
  { routeName: ACCOUNT_ROUTES.PROFILES, icon: 'account-multiple-outline' },
  { routeName: ACCOUNT_ROUTES.ADDRESSES, icon: 'map-marker-outline' },
  { routeName: ACCOUNT_ROUTES.SIGN_IN_METHODS, icon: 'cellphone-key' },
];

const HELP_LINKS = [
  { routeName: ACCOUNT_ROUTES.HELP, icon: 'help-circle-outline' },
  { routeName: ACCOUNT_ROUTES.PRIVACY, icon: 'shield-lock-outline' },
];

export const AccountPage = ({ navigation }) => {
  const { t } = useTranslation('account');
  const isSignedIn = useSelector(selectUserId) !== null;
  const role = useSelector(selectRole);
  const activeRole = useSelector(selectActiveRole);

  return (
    <Page title={t('tabs.Account')}>
      <IdentityCard />
      <RoleSwitchButton />
      {isSignedIn && <LinkList links={activeRole === 'doctor' ? DOCTOR_LINKS : PATIENT_LINKS} />}
      <LinkList links={isSignedIn ? SETTING_LINKS : []}>
        <LanguageRow />
      </LinkList>
      <LinkList links={HELP_LINKS} />
      {role !== 'operator' && (
        <Card isList>
          <ListRow
            icon="stethoscope"
            title={t(role === 'doctor' ? 'account.doctorProfile' : 'account.joinAsDoctor')}
            onPress={() => navigation.navigate(DOCTOR_ROUTES.DOCTOR_APPLICATION)}
          />
        </Card>
      )}
      {isSignedIn && <SignOutButton />}
    </Page>
  );
};
