import { useTranslation } from 'react-i18next';

import { useGetTipQuery } from '../../database/tips/tipsApi.js';
import { navigateToTab } from '../../routes/app.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { Button } from '../../widgets/Button.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { TipArticle } from './TipArticle.js';

export const TipPage = ({ navigation, route }) => {
  const { t } = useTranslation('tips');
  const query = useGetTipQuery(route.params.tipId);

  return (
    <Page
      title={t('title')}
      footer={
        <Button
          variant="outlined"
          icon="stethoscope"
          label={t('findDoctor')}
          onPress={() => navigateToTab(navigation, DOCTOR_ROUTES.DOCTORS)}
        />
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {tip => <TipArticle tip={tip} />}
      </QueryView>
    </Page>
  );
};
