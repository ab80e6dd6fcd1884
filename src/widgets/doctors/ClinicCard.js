import { useTranslation } from 'react-i18next';

import { useLinks } from '../../hooks/useLinks.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { Column } from '../Column.js';
import { Icon } from '../Icon.js';
import { Row } from '../Row.js';

/** A clinic's address, with Call and Directions. `clinic` has the shape that `copyClinic` gives. */
export const ClinicCard = ({ clinic }) => {
  const { t } = useTranslation();
  const { dialNumber, openDirections } = useLinks();

  return (
    <Card>
      <Row gap="md">
        <Icon name="map-marker-outline" color="secondaryText" />
        <Column fill>
          <AppText variant="strong">{`${clinic.locality} ${clinic.pinCode}`}</AppText>
          <AppText variant="caption" color="secondaryText">
            {clinic.address}
          </AppText>
        </Column>
      </Row>
      <Row wrap>
        <Button
          fill
          isCompact
          variant="outlined"
          icon="phone-outline"
          label={t('actions.call')}
          onPress={() => dialNumber(clinic.phone)}
        />
        <Button
          fill
          isCompact
          variant="outlined"
          icon="directions"
          label={t('actions.directions')}
          onPress={() => openDirections(clinic)}
        />
      </Row>
    </Card>
  );
};
