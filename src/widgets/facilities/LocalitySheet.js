import { PIN_CODE_AREAS } from '@kushal/domain/account/pinCodes.js';
import { buildNameKey } from '@kushal/domain/facilities/buildNameKey.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { BottomSheet } from '../BottomSheet.js';
import { Button } from '../Button.js';
import { Divider } from '../Divider.js';
import { EmptyState } from '../EmptyState.js';
import { ListRow } from '../ListRow.js';
import { PagedList } from '../PagedList.js';
import { SearchField } from '../SearchField.js';

const LOCALITIES = PIN_CODE_AREAS.map(area => ({
  id: area.pinCode,
  searchText: buildNameKey(`${area.locality} ${area.pinCode}`),
  area,
})).sort((first, second) => (first.searchText < second.searchText ? -1 : 1));

/** Chooses a bundled area by its name or pin code. `onLocate` adds a "use my location" button. */
export const LocalitySheet = ({ onSelect, onLocate, onClose }) => {
  const { t } = useTranslation('facilities');
  const [text, setText] = useState('');
  const searchText = buildNameKey(text);
  const matches = LOCALITIES.filter(locality => locality.searchText.includes(searchText));

  const selectArea = area => {
    onClose();
    onSelect(area);
  };

  const locateAndClose = async () => {
    await onLocate();
    onClose();
  };

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('position.chooseLocality')}
      onClose={onClose}
    >
      <PagedList
        query={{ currentData: matches }}
        header={
          <>
            <SearchField
              value={text}
              onChangeText={setText}
              placeholder={t('position.searchLocality')}
            />
            {onLocate && (
              <Button
                variant="outlined"
                icon="crosshairs-gps"
                label={t('position.useDevice')}
                onPress={locateAndClose}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            pictogram="location"
            title={t('position.noLocality')}
            actionLabel={t('actions.seeAll')}
            onAction={() => setText('')}
          />
        }
        renderItem={({ item: { area } }) => (
          <ListRow
            icon="map-marker-outline"
            title={area.locality}
            trailing={<AppText color="secondaryText">{area.pinCode}</AppText>}
            onPress={() => selectArea(area)}
          />
        )}
        ItemSeparatorComponent={Divider}
        initialNumToRender={14}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ list: { padding: SPACING.lg } });
