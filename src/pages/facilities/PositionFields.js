import { KOLKATA_CENTER } from '@kushal/domain/common/region.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices.js';
import { Chip } from '../../widgets/Chip.js';
import { Column } from '../../widgets/Column.js';
import { toMarker } from '../../widgets/facilities/facilityLabels.js';
import { LocalitySheet } from '../../widgets/facilities/LocalitySheet.js';
import { Field } from '../../widgets/form/Field.js';
import { FieldRow } from '../../widgets/form/FieldRow.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { readPosition } from './facilityFormValues.js';
import { FacilityMap } from './FacilityMap.js';

const MAP_HEIGHT = 200;
const COORDINATE_DIGIT_COUNT = 5;

/** Sets a form's `lat` and `lng` from a press on the map, a locality, the device, or typed text. */
export const PositionFields = ({ form: { control, setValue, formState } }) => {
  const { t } = useTranslation('facilities');
  const { location } = useServices();
  const [lat, lng, type, name] = useWatch({ control, name: ['lat', 'lng', 'type', 'name'] });
  const [localityCenter, setLocalityCenter] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const position = readPosition({ lat, lng });

  const setPosition = nextPosition => {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue('lat', nextPosition.lat.toFixed(COORDINATE_DIGIT_COUNT), options);
    setValue('lng', nextPosition.lng.toFixed(COORDINATE_DIGIT_COUNT), options);
    setLocalityCenter(null);
  };

  return (
    <Column gap="sm">
      <Field label={t('form.position')} hint={t('form.positionHint')}>
        <FacilityMap
          isRounded
          height={MAP_HEIGHT}
          center={localityCenter ?? position ?? KOLKATA_CENTER}
          markers={position ? [toMarker({ ...position, id: 'position', type, name })] : []}
          onPressPosition={setPosition}
        >
          <Chip
            icon="magnify"
            label={t('position.chooseLocality')}
            onPress={() => setIsSheetOpen(true)}
          />
        </FacilityMap>
      </Field>
      <FieldRow>
        <FormTextField
          fill
          control={control}
          name="lat"
          label={t('fields.lat')}
          inputMode="decimal"
          maxLength={20}
        />
        <FormTextField
          fill
          control={control}
          name="lng"
          label={t('fields.lng')}
          inputMode="decimal"
          maxLength={20}
        />
      </FieldRow>
      {isSheetOpen && (
        <LocalitySheet
          onSelect={setLocalityCenter}
          onLocate={async () => setPosition(await location.getCurrentPosition())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
};
