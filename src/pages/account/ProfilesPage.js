import { calculateAge } from '@kushal/domain/common/time.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useNow } from '../../hooks/useNow.js';
import { useReplicaQuery } from '../../hooks/useReplicaQuery.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { selectProfiles } from '../../selectors/account.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Avatar } from '../../widgets/Avatar.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';

export const ProfilesPage = ({ navigation }) => {
  const { t } = useTranslation('account');
  const now = useNow();
  const query = useReplicaQuery('profiles', useSelector(selectProfiles));
  const openForm = profileId => navigation.navigate(ACCOUNT_ROUTES.PROFILE_FORM, { profileId });

  const describeProfile = ({ relation, dob }) =>
    joinDetails(
      t(`relations.${relation}`),
      dob && t('profile.age', { count: calculateAge(dob, now) })
    );

  return (
    <Page
      title={t('links.Profiles')}
      footer={<Button icon="plus" label={t('profile.addTitle')} onPress={openForm} />}
    >
      <AppText color="secondaryText">{t('profile.listHint')}</AppText>
      <QueryView query={query}>
        {profiles => (
          <Card isList>
            {profiles.map(profile => (
              <ListRow
                key={profile.id}
                leading={<Avatar name={profile.name} />}
                title={profile.name}
                subtitle={describeProfile(profile)}
                onPress={() => openForm(profile.id)}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Page>
  );
};
