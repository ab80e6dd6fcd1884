import { NATIONAL_EMERGENCY_NUMBER } from '@kushal/domain/common/region.js';
import { useTranslation } from 'react-i18next';

import { useLinks } from '../../hooks/useLinks.js';
import { useServices } from '../../hooks/useServices.js';
import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';

const QUESTION_NAMES = ['delivery', 'prescription', 'fee', 'offline'];

export const HelpPage = () => {
  const { t } = useTranslation('account');
  const { supportPhone, grievanceEmail } = useServices().config;
  const { dialNumber, openUrl } = useLinks();

  return (
    <Page title={t('links.Help')}>
      <Card isList>
        <ListRow
          icon="phone-outline"
          title={t('help.support')}
          subtitle={formatPhoneNumber(supportPhone)}
          onPress={() => dialNumber(supportPhone)}
        />
        <ListRow
          icon="email-outline"
          title={t('help.grievance')}
          subtitle={grievanceEmail}
          onPress={() => openUrl(`mailto:${grievanceEmail}`)}
        />
        <ListRow
          icon="ambulance"
          color="error"
          title={t('crash.callEmergency')}
          subtitle={t('help.emergency')}
          onPress={() => dialNumber(NATIONAL_EMERGENCY_NUMBER)}
        />
      </Card>
      <SectionHeader title={t('help.questions')} />
      <Card isList>
        {QUESTION_NAMES.map(name => (
          <ListRow
            key={name}
            title={t(`help.${name}.question`)}
            subtitle={t(`help.${name}.answer`)}
          />
        ))}
      </Card>
    </Page>
  );
};
