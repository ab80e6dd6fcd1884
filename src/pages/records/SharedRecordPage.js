import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUserId } from '../../selectors/session.js';
import { Page } from '../../widgets/Page.js';
import { OnlineOnly } from '../../widgets/records/OnlineOnly.js';
import { SharedRecord } from '../../widgets/records/SharedRecord.js';

export const SharedRecordPage = ({ navigation, route }) => {
  const { t } = useTranslation('records');
  const doctorId = useSelector(selectUserId);

  return (
    <Page title={t('doctor.recordTitle')}>
      <OnlineOnly>
        <SharedRecord
          recordId={route.params.recordId}
          doctorId={doctorId}
          onBack={navigation.goBack}
        />
      </OnlineOnly>
    </Page>
  );
};
