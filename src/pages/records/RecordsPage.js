import { RECORD_TYPES } from '@kushal/domain/records/buildRecord.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useRecordSearch } from '../../hooks/useRecordSearch.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { selectProfilesById } from '../../selectors/account.js';
import { Button } from '../../widgets/Button.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { FilterChips } from '../../widgets/FilterChips.js';
import { HeaderLink } from '../../widgets/HeaderLink.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { ProfileChips } from '../../widgets/ProfileChips.js';
import { RecordCard } from '../../widgets/records/RecordCard.js';
import { SearchField } from '../../widgets/SearchField.js';

export const RecordsPage = ({ navigation }) => {
  const { t } = useTranslation('records');
  const profilesById = useSelector(selectProfilesById);
  const [selectedProfileId, setSelectedProfileId] = useState(null);
  const [type, setType] = useState(null);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText);

  const profileId = profilesById[selectedProfileId] ? selectedProfileId : null;
  const query = useRecordSearch({ profileId, type, searchText });
  const isFiltered = Boolean(type || typedText || searchText);
  const hasNoRecords = !isFiltered && query.currentData?.length === 0;

  const openForm = initialSource =>
    navigation.navigate(RECORD_ROUTES.RECORD_FORM, { profileId, type, initialSource });
  const openRecord = useCallback(
    record => navigation.navigate(RECORD_ROUTES.RECORD, { recordId: record.id }),
    [navigation]
  );
  const renderRecord = useCallback(
    ({ item }) => <RecordCard record={item} onPress={openRecord} />,
    [openRecord]
  );

  const clearFilters = () => {
    setType(null);
    setTypedText('');
  };

  const filters = (
    <>
      <SearchField value={typedText} onChangeText={setTypedText} placeholder={t('list.search')} />
      <FilterChips
        values={[null, ...RECORD_TYPES]}
        selectedValue={type}
        getLabel={option => (option ? t(`types.${option}`) : t('all'))}
        onSelect={setType}
      />
    </>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      pictogram="search"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
    >
      <Button variant="outlined" label={t('list.showAll')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      pictogram="record"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      actionLabel={t('capture.takePhoto')}
      actionIcon="camera-outline"
      onAction={() => openForm('camera')}
    >
      <Button variant="text" label={t('capture.chooseFile')} onPress={() => openForm('file')} />
    </EmptyState>
  );

  return (
    <Page
      title={t('tabs.Records')}
      actions={
        <HeaderLink
          icon="shield-account-outline"
          label={t('list.sharing')}
          onPress={() => navigation.navigate(RECORD_ROUTES.RECORD_SHARES)}
        />
      }
      footer={
        hasNoRecords ? null : (
          <Button icon="plus" label={t('form.addTitle')} onPress={() => openForm()} />
        )
      }
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={
          <>
            <ProfileChips hasEveryone selectedId={profileId} onSelect={setSelectedProfileId} />
            {!hasNoRecords && filters}
          </>
        }
        emptyState={emptyState}
        renderItem={renderRecord}
      />
    </Page>
  );
};
