import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectPosition } from '../../selectors/facilities.js';
import { Chip } from '../Chip.js';
import { LocalitySheet } from './LocalitySheet.js';

/** Says where distances are measured from, and changes it. `locator` is from `useLocateUser`. */
export const PositionChip = ({ locator }) => {
  const { t } = useTranslation('facilities');
  const position = useSelector(selectPosition);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const locality = position?.locality;

  return (
    <>
      <Chip
        icon={locality ? 'map-marker-outline' : 'crosshairs-gps'}
        label={locality ? t('position.nearLocality', { locality }) : t('position.nearDevice')}
        accessibilityHint={t('position.chooseLocality')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LocalitySheet
          onSelect={locator.chooseArea}
          onLocate={locator.locateDevice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
