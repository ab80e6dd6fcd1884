import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { compactNumber } from '@kushal/domain/common/normalize.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  serviceAreasApi,
  useSaveServiceAreasMutation,
} from '../../database/account/serviceAreasApi.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { SearchField } from '../../widgets/SearchField.js';
import { AddPinCodesSheet } from './AddPinCodesSheet.js';

/** The pin codes that orders are delivered to. */
export const ServiceAreasPage = () => {
  const { t } = useTranslation('account');
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [pinCodeToRemove, setPinCodeToRemove] = useState(null);
  const [saveServiceAreas] = useSaveServiceAreasMutation();
  const isTextLarge = useIsTextLarge();
  const prefix = compactNumber(useDebouncedValue(searchText));
  const query = usePagedQuery(serviceAreasApi.endpoints.listServiceAreas, prefix);

  const renderItem = useCallback(
    ({ item: { pinCode } }) => (
      <Card isList>
        <ListRow
          icon={!isTextLarge && 'map-marker-outline'}
          title={pinCode}
          subtitle={findPinCodeArea(pinCode)?.locality}
          trailing={
            <Button
              variant="outlined"
              isCompact
              label={t('actions.remove')}
              onPress={() => setPinCodeToRemove(pinCode)}
            />
          }
        />
      </Card>
    ),
    [t, isTextLarge]
  );

  return (
    <Page
      title={t('links.ServiceAreas')}
      isScrollable={false}
      toolbar={
        <SearchField
          placeholder={t('area.pinCode')}
          value={searchText}
          onChangeText={setSearchText}
          inputMode="numeric"
        />
      }
      footer={
        <Button icon="plus" label={t('serviceAreas.add')} onPress={() => setIsAdding(true)} />
      }
    >
      <PagedList
        query={query}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            pictogram="location"
            title={t('serviceAreas.emptyTitle')}
            message={t('serviceAreas.emptyMessage')}
          />
        }
      />
      <AddPinCodesSheet isVisible={isAdding} onClose={() => setIsAdding(false)} />
      <ConfirmSheet
        isVisible={pinCodeToRemove !== null}
        title={t('serviceAreas.removeTitle', { pinCode: pinCodeToRemove })}
        message={t('serviceAreas.removeMessage')}
        confirmLabel={t('serviceAreas.stop')}
        onConfirm={() => saveServiceAreas({ pinCodes: [pinCodeToRemove], active: false }).unwrap()}
        onClose={() => setPinCodeToRemove(null)}
      />
    </Page>
  );
};
