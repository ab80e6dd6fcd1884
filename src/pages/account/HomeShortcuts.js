import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { CHAT_ROUTES } from '../../routes/chat.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';

const SHORTCUTS = [
  { name: 'reminders', pictogram: 'alarm', routeName: REMINDER_ROUTES.REMINDERS },
  { name: 'chat', pictogram: 'chat', routeName: CHAT_ROUTES.CHAT_THREADS },
  { name: 'child', pictogram: 'family', routeName: APPOINTMENT_ROUTES.PAEDIATRIC_EMERGENCY },
];

/** The features that have no tile. */
export const HomeShortcuts = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('home.shortcutsTitle')} />
      <Card isList>
        {SHORTCUTS.map(({ name, pictogram, routeName }) => (
          <ListRow
            key={name}
            leading={<Pictogram name={pictogram} size={44} tone="primary" />}
            title={t(`home.shortcuts.${name}.title`)}
            subtitle={t(`home.shortcuts.${name}.text`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Card>
    </>
  );
};
