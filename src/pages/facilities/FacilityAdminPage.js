import { FACILITY_TYPES } from '@kushal/domain/facilities/vocabulary.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { Chip } from '../../widgets/Chip.js';
import { ChipRow } from '../../widgets/ChipRow.js';
import { IconButton } from '../../widgets/IconButton.js';
import { Page } from '../../widgets/Page.js';
import { SearchField } from '../../widgets/SearchField.js';
import { OperatorFacilityList } from './OperatorFacilityList.js';

export const FacilityAdminPage = ({ navigation }) => {
  const { t } = useTranslation('facilities');
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState(null);

  return (
    <Page
      title={t('admin.title')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="file-upload-outline"
            label={t('import.title')}
            onPress={() => navigation.navigate(FACILITY_ROUTES.FACILITY_IMPORT)}
          />
          <IconButton
            icon="plus"
            color="primary"
            label={t('admin.add')}
            onPress={() => navigation.navigate(FACILITY_ROUTES.FACILITY_FORM, { type })}
          />
        </>
      }
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('admin.search')}
          />
          <ChipRow>
            {[null, ...FACILITY_TYPES].map(option => (
              <Chip
                key={String(option)}
                label={option ? t(`typesPlural.${option}`) : t('all')}
                isSelected={option === type}
                onPress={() => setType(option)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      <OperatorFacilityList
        type={type}
        searchText={searchText}
        routeName={FACILITY_ROUTES.FACILITY_REVIEW}
      />
    </Page>
  );
};
