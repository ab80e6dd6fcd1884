import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow.js';
import { formatAgeAndSex } from '../../utilities/formatAgeAndSex.js';
import { Avatar } from '../Avatar.js';
import { Card } from '../Card.js';
import { ListRow } from '../ListRow.js';
import { ShareRow } from './ShareRow.js';

/** The owner's shares with one doctor, or a doctor's shares from one patient. */
export const ShareGroupCard = ({ shares, isOwner, onPress }) => {
  const { t } = useTranslation('records');
  const now = useNow();
  const [{ doctorName, patient }] = shares;

  return (
    <Card isList>
      {isOwner ? (
        <ListRow
          leading={<Avatar name={doctorName} />}
          title={t('doctorName', { name: doctorName })}
          subtitle={t('sharing.canSeeThese')}
        />
      ) : (
        <ListRow
          leading={<Avatar name={patient.name} />}
          title={patient.name}
          subtitle={formatAgeAndSex(patient, now, t)}
        />
      )}
      {shares.map(share => (
        <ShareRow key={share.id} share={share} isOwner={isOwner} onPress={onPress} />
      ))}
    </Card>
  );
};
