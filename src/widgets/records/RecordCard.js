import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { selectProfilesById } from '../../selectors/account.js';
import { AppText } from '../AppText.js';
import { Card } from '../Card.js';
import { Icon } from '../Icon.js';
import { RecordSummary } from '../RecordSummary.js';

/** A row of the owner's lists. It names the family member, unless the record is the user's own. */
export const RecordCard = memo(({ record: storedRecord, onPress }) => {
  const { t } = useTranslation('records');
  const record = useEditedRecord(storedRecord);
  const profile = useSelector(selectProfilesById)[record.profileId];
  const details = [
    profile?.relation !== 'self' && profile?.name,
    record.conditionCode && t(`conditions.${record.conditionCode}`, record.conditionTitle),
    record.prescription?.items.map(item => item.name).join(', '),
  ].filter(Boolean);

  return (
    <Card onPress={() => onPress(record)}>
      <RecordSummary record={record} trailing={<Icon name="chevron-right" color="secondaryText" />}>
        {details.length > 0 && (
          <AppText variant="caption" numberOfLines={2}>
            {details.join(' · ')}
          </AppText>
        )}
      </RecordSummary>
    </Card>
  );
});
