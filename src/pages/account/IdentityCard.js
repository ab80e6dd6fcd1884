import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { selectSelfProfile } from '../../selectors/account.js';
import { selectUser } from '../../selectors/session.js';
import { AppText } from '../../widgets/AppText.js';
import { Avatar } from '../../widgets/Avatar.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { Row } from '../../widgets/Row.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';

/** The signed-in user, or an invitation to sign in. */
export const IdentityCard = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const profile = useSelector(selectSelfProfile);

  if (!user) {
    return (
      <Card tone="primary">
        <Row gap="md">
          <Pictogram name="family" size={64} />
          <AppText>{t('signIn.introduction')}</AppText>
        </Row>
        <Button
          label={t('actions.signIn')}
          onPress={() => navigation.navigate(ACCOUNT_ROUTES.SIGN_IN)}
        />
      </Card>
    );
  }
  return (
    <Card isList>
      <ListRow
        leading={<Avatar name={profile?.name} size={56} />}
        title={profile?.name ?? t('profiles.me')}
        subtitle={user.phone ? formatPhoneNumber(user.phone) : user.email}
        onPress={
          profile &&
          (() => navigation.navigate(ACCOUNT_ROUTES.PROFILE_FORM, { profileId: profile.id }))
        }
      />
    </Card>
  );
};
