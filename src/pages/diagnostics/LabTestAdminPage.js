import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { Page } from '../../widgets/Page.js';
import { SearchField } from '../../widgets/SearchField.js';
import { OperatorFacilityList } from '../facilities/OperatorFacilityList.js';

export const LabTestAdminPage = ({ navigation }) => {
  const { t } = useTranslation('diagnostics');
  const [searchText, setSearchText] = useState('');

  return (
    <Page
      title={t('admin.title')}
      isScrollable={false}
      toolbar={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('admin.searchLab')}
        />
      }
    >
      <OperatorFacilityList
        type="lab"
        searchText={searchText}
        routeName={DIAGNOSTIC_ROUTES.LAB_PRICE_LIST}
        onAdd={() => navigation.navigate(FACILITY_ROUTES.FACILITY_FORM, { type: 'lab' })}
      />
    </Page>
  );
};
