import { useTranslation } from 'react-i18next';

import { useLinks } from '../../hooks/useLinks.js';
import { Button } from '../../widgets/Button.js';
import { Row } from '../../widgets/Row.js';

/** Call and Directions for `{ phone, lat, lng }`. An ambulance comes to the patient: Call leads. */
export const ContactButtons = ({ facility, isEmphasized, isCompact }) => {
  const { t } = useTranslation();
  const { dialNumber, openDirections } = useLinks();
  const mainVariant = isEmphasized ? 'filled' : 'outlined';
  const isAmbulance = facility.type === 'ambulance';

  return (
    <Row align="stretch">
      <Button
        fill
        isCompact={isCompact}
        variant={isAmbulance ? mainVariant : 'outlined'}
        icon="phone-outline"
        label={t('actions.call')}
        accessibilityHint={facility.name}
        onPress={() => dialNumber(facility.phone)}
      />
      <Button
        fill
        isCompact={isCompact}
        variant={isAmbulance ? 'outlined' : mainVariant}
        icon="directions"
        label={t('actions.directions')}
        accessibilityHint={facility.name}
        onPress={() => openDirections(facility)}
      />
    </Row>
  );
};
