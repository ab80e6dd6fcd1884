import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordSearch } from '../../hooks/useRecordSearch.js';
import { BottomSheet } from '../BottomSheet.js';
import { Button } from '../Button.js';
import { EmptyState } from '../EmptyState.js';
import { PagedList } from '../PagedList.js';
import { RecordCard } from './RecordCard.js';

const RecordChoices = ({ type, onSelect }) => {
  const { t } = useTranslation('records');
  const query = useRecordSearch({ type });
  const renderRecord = useCallback(
    ({ item }) => <RecordCard record={item} onPress={onSelect} />,
    [onSelect]
  );

  return (
    <PagedList
      query={query}
      renderItem={renderRecord}
      emptyState={
        <EmptyState
          pictogram="record"
          title={t('picker.emptyTitle')}
          message={t('picker.emptyMessage')}
        />
      }
    />
  );
};

/** Chooses a record of any family profile, optionally of one `type`. `onAdd` offers a new one. */
export const RecordPickerSheet = ({ isVisible, type, onSelect, onAdd, onClose }) => {
  const { t } = useTranslation('records');

  return (
    <BottomSheet
      isVisible={isVisible}
      isScrollable={false}
      title={t(type === 'prescription' ? 'picker.prescriptionTitle' : 'picker.title')}
      footer={
        onAdd && (
          <Button variant="outlined" icon="plus" label={t('form.addTitle')} onPress={onAdd} />
        )
      }
      onClose={onClose}
    >
      <RecordChoices type={type} onSelect={onSelect} />
    </BottomSheet>
  );
};
