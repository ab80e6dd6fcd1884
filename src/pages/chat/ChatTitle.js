import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow.js';
import { formatAgeAndSex } from '../../utilities/formatAgeAndSex.js';
import { AppText } from '../../widgets/AppText.js';
import { Avatar } from '../../widgets/Avatar.js';
import { Column } from '../../widgets/Column.js';
import { Row } from '../../widgets/Row.js';

/** The other side's name, over a `doctor`'s registration or a `patient`'s age and sex. */
export const ChatTitle = ({ name, displayName, doctor, patient }) => {
  const { t } = useTranslation('chat');
  const now = useNow();
  const details = doctor
    ? t('registration', { replace: doctor })
    : patient && formatAgeAndSex(patient, now, t);

  return (
    <Row>
      <Avatar name={name} size={40} />
      <Column fill>
        <AppText variant="subheading" maxFontSizeMultiplier={1.2}>
          {displayName}
        </AppText>
        {Boolean(details) && (
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
            {details}
          </AppText>
        )}
      </Column>
    </Row>
  );
};
