import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { findDateError, findVisitDateError } from '@kushal/domain/diagnostics/labRequestRules.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useRequestLabVisitMutation } from '../../database/diagnostics/labTestsApi.js';
import { validateLabVisitForm } from '../../generated/diagnosticsValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { selectAddresses } from '../../selectors/account.js';
import { selectUserId } from '../../selectors/session.js';
import { waitForOutbox } from '../../sync/writes.js';
import { createId } from '../../utilities/createId.js';
import { Card } from '../../widgets/Card.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { ProfileField } from '../../widgets/form/ProfileField.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Notice } from '../../widgets/Notice.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';
import { CollectionAddressField } from './CollectionAddressField.js';
import { TestSummaryCard } from './TestSummaryCard.js';
import { VisitDateField } from './VisitDateField.js';

/** Requests `labTest` at `lab`, which is undefined until the facilities are cached. */
export const LabVisitForm = ({ labTest, lab }) => {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const addresses = useSelector(selectAddresses);
  const [requestLabVisit] = useRequestLabVisitMutation();
  const [requestId] = useState(createId);

  /** An only address needs no choice, also when it was added a moment ago. */
  const resolveAddressId = addressId =>
    addressId ?? (addresses.length === 1 ? addresses[0].id : null);

  const checkDate = date =>
    lab ? findVisitDateError({ date, lab }, Date.now()) : findDateError(date, Date.now());

  const form = useSchemaForm({
    validate: validateLabVisitForm,
    defaultValues: {
      profileId: buildSelfProfileId(userId),
      date: null,
      homeCollection: false,
      addressId: null,
    },
    toData: values => ({
      ...values,
      addressId: values.homeCollection ? resolveAddressId(values.addressId) : null,
    }),
    checkData: ({ date, homeCollection, addressId }) => ({
      date: date && checkDate(date),
      addressId: homeCollection && !addressId && 'collection_address_required',
    }),
  });
  const { control } = form;
  const [isAtHome, addressId] = useWatch({ control, name: ['homeCollection', 'addressId'] });

  const submitRequest = async fields => {
    await dispatch(waitForOutbox());
    await requestLabVisit({
      ...fields,
      requestId,
      testId: labTest.id,
      expectedPricePaise: labTest.pricePaise,
    }).unwrap();
    navigation.replace(DIAGNOSTIC_ROUTES.LAB_REQUEST, { requestId });
  };

  return (
    <FormPage
      title={t('visit.request')}
      form={form}
      submitLabel={t('visit.submit')}
      onSubmit={submitRequest}
    >
      <TestSummaryCard name={labTest.name} labName={lab?.name} pricePaise={labTest.pricePaise} />
      <FormField
        component={ProfileField}
        control={control}
        name="profileId"
        label={t('visit.profile')}
      />
      <FormField
        component={VisitDateField}
        control={control}
        name="date"
        label={t('visit.date')}
        hint={t('visit.dateHint')}
        lab={lab}
      />
      <Card isList>
        {labTest.homeCollection ? (
          <FormField
            component={SwitchRow}
            control={control}
            name="homeCollection"
            icon="home-outline"
            title={t('homeCollection')}
            subtitle={t('visit.homeCollectionHint')}
          />
        ) : (
          <ListRow icon="domain" title={t('labOnly')} subtitle={lab?.address} />
        )}
      </Card>
      {isAtHome && (
        <FormField
          component={CollectionAddressField}
          control={control}
          name="addressId"
          addresses={addresses}
          value={resolveAddressId(addressId)}
        />
      )}
      {labTest.preparation !== '' && (
        <Notice title={t('preparation')} message={labTest.preparation} />
      )}
    </FormPage>
  );
};
