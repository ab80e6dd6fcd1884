import { findNearestPinCode, findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { normalizePinCode } from '@kushal/domain/common/normalize.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices.js';
import { areaChanged } from '../../reducers/settings.js';
import { selectArea } from '../../selectors/settings.js';
import { toAppError } from '../../utilities/toAppError.js';
import { Button } from '../../widgets/Button.js';
import { TextField } from '../../widgets/form/TextField.js';
import { Page } from '../../widgets/Page.js';
import { IntroductionCard } from './IntroductionCard.js';
import { ServiceAreaNotice } from './ServiceAreaNotice.js';

const getAreaOfPinCode = pinCode =>
  findPinCodeArea(pinCode) ?? { pinCode, locality: null, lat: null, lng: null };

/** Sets the user's area from the phone's location or a typed pin code, and says if it is served. */
export const AreaForm = ({ onDone, secondaryAction, ...pageProps }) => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { location } = useServices();
  const area = useSelector(selectArea);
  const [text, setText] = useState(area?.pinCode ?? '');
  const [error, setError] = useState(null);
  const pinCode = normalizePinCode(text);

  const changeText = nextText => {
    setText(nextText);
    setError(null);
    const nextPinCode = normalizePinCode(nextText);
    if (!nextPinCode) return;
    dispatch(areaChanged(getAreaOfPinCode(nextPinCode)));
    // On a small phone the keyboard covers the notice about delivery.
    Keyboard.dismiss();
  };

  const fillFromLocation = async () => {
    try {
      const position = await location.getCurrentPosition();
      const nearestArea = findNearestPinCode(position);
      if (!nearestArea) throw new DomainError('location_outside_region');
      setText(nearestArea.pinCode);
      setError(null);
      dispatch(areaChanged({ ...nearestArea, lat: position.lat, lng: position.lng }));
    } catch (locationError) {
      setError(toAppError(locationError));
    }
  };

  const finishForm = () => (pinCode ? onDone() : setError({ reason: 'invalid_pin_code' }));

  return (
    <Page
      title={t('area.title')}
      footer={
        <>
          <Button label={t('actions.continue')} onPress={finishForm} />
          {secondaryAction}
        </>
      }
      {...pageProps}
    >
      <IntroductionCard pictogram="location" message={t('area.hint')} />
      <Button
        variant="outlined"
        icon="crosshairs-gps"
        label={t('area.useLocation')}
        onPress={fillFromLocation}
      />
      <TextField
        label={t('area.pinCode')}
        value={text}
        onChangeText={changeText}
        error={error}
        inputMode="numeric"
        autoComplete="postal-code"
      />
      {pinCode && <ServiceAreaNotice pinCode={pinCode} />}
    </Page>
  );
};
