import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAddSignInIdentifierMutation } from '../../database/account/signInApi.js';
import { selectUser } from '../../selectors/session.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Icon } from '../../widgets/Icon.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';
import { CodeVerification } from './CodeVerification.js';

const ICONS_BY_METHOD = { phone: 'cellphone', email: 'email-outline' };

/** Shows the account's mobile number and e-mail address, and adds the missing one. */
export const SignInMethodsPage = () => {
  const { t } = useTranslation('account');
  const user = useSelector(selectUser);
  const [addIdentifier, { isSuccess }] = useAddSignInIdentifierMutation();
  const [isAdding, setIsAdding] = useState(false);
  const methods = Object.keys(ICONS_BY_METHOD);
  const missingMethod = methods.find(method => !user[method]);

  if (isAdding && missingMethod) {
    return (
      <CodeVerification
        title={t(`methods.add.${missingMethod}`)}
        fixedMethod={missingMethod}
        isFinishing={isSuccess}
        onSubmit={addIdentifier}
      />
    );
  }
  return (
    <Page
      title={t('links.SignInMethods')}
      footer={
        missingMethod && (
          <Button
            icon="plus"
            label={t(`methods.add.${missingMethod}`)}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <AppText color="secondaryText">{t('methods.hint')}</AppText>
      <Card isList>
        {methods.map(method => (
          <ListRow
            key={method}
            icon={ICONS_BY_METHOD[method]}
            overline={t(`signIn.labels.${method}`)}
            title={user[method] ? formatPhoneNumber(user[method]) : t('methods.missing')}
            trailing={user[method] && <Icon name="check-circle" color="success" />}
          />
        ))}
      </Card>
    </Page>
  );
};
