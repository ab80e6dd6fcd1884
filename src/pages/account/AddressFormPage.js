import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { normalizePhoneNumber, normalizePinCode } from '@kushal/domain/common/normalize.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { deleteAddress, saveAddress } from '../../actions/account.js';
import { validateAddressForm } from '../../generated/accountValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { selectAddresses, selectAddressesById } from '../../selectors/account.js';
import { selectUser } from '../../selectors/session.js';
import { selectArea } from '../../selectors/settings.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { ServiceAreaNotice } from './ServiceAreaNotice.js';

const toAddress = ({ label, line, pinCode, phone }) => ({
  label: label.trim(),
  line: line.trim(),
  pinCode: normalizePinCode(pinCode) ?? '',
  phone: normalizePhoneNumber(phone) ?? '',
});

/** Adds a delivery address, or edits the address `addressId`. */
export const AddressFormPage = ({ navigation, route }) => {
  const { addressId } = route.params ?? {};
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const address = useSelector(selectAddressesById)[addressId];
  const isFirstAddress = useSelector(selectAddresses).length === 0;
  const user = useSelector(selectUser);
  const area = useSelector(selectArea);

  const form = useSchemaForm({
    validate: validateAddressForm,
    defaultValues: {
      label: isFirstAddress ? t('address.defaultLabel') : '',
      line: '',
      pinCode: area?.pinCode ?? '',
      ...address,
      phone: formatPhoneNumber(address?.phone ?? user.phone ?? ''),
    },
    toData: toAddress,
  });
  const { control } = form;
  const pinCode = normalizePinCode(useWatch({ control, name: 'pinCode' }));

  const saveAndClose = async data => {
    const { lat = null, lng = null } = findPinCodeArea(data.pinCode) ?? {};
    await dispatch(saveAddress({ ...data, lat, lng, id: addressId }));
    navigation.goBack();
  };

  const deleteAndClose = async () => {
    await dispatch(deleteAddress(addressId));
    navigation.goBack();
  };

  return (
    <FormPage
      title={t(address ? 'address.editTitle' : 'address.addTitle')}
      form={form}
      onSubmit={saveAndClose}
      deletion={
        address && {
          label: t('address.delete'),
          title: t('deleteTitle', { name: address.label }),
          message: t('address.deleteMessage'),
          onDelete: deleteAndClose,
        }
      }
    >
      <FormTextField
        control={control}
        name="line"
        label={t('address.line')}
        hint={t('address.lineHint')}
        autoComplete="street-address"
        multiline
      />
      <FormTextField
        control={control}
        name="pinCode"
        label={t('area.pinCode')}
        inputMode="numeric"
        autoComplete="postal-code"
      />
      {pinCode && <ServiceAreaNotice pinCode={pinCode} />}
      <FormTextField
        control={control}
        name="phone"
        label={t('address.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="label"
        label={t('address.label')}
        hint={t('address.labelHint')}
      />
    </FormPage>
  );
};
