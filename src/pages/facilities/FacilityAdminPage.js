import { FACILITY_TYPES } from '@kushal/domain/facilities/vocabulary.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { Button } from '../../widgets/Button.js';
import { FilterChips } from '../../widgets/FilterChips.js';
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
        <IconButton
          icon="file-upload-outline"
          label={t('import.title')}
          onPress={() => navigation.navigate(FACILITY_ROUTES.FACILITY_IMPORT)}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('admin.add')}
          onPress={() => navigation.navigate(FACILITY_ROUTES.FACILITY_FORM, { type })}
        />
      }
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('admin.search')}
          />
          <FilterChips
            values={[null, ...FACILITY_TYPES]}
            selectedValue={type}
            getLabel={option => (option ? t(`typesPlural.${option}`) : t('all'))}
            onSelect={setType}
          />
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
