import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  resolveRestriction,
  requestNotificationPermission,
} from '../../actions/notificationPermissions.js';
import { permissionAsked } from '../../reducers/reminders.js';
import { selectHasAskedPermission, selectRestrictions } from '../../selectors/reminders.js';
import { AppText } from '../../widgets/AppText.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Column } from '../../widgets/Column.js';
import { Pictogram } from '../../widgets/Pictogram.js';

const STEPS = {
  notifications: { pictogram: 'bell', actionKey: 'actions.continue' },
  exactAlarms: { pictogram: 'alarm', actionKey: 'actions.openSettings' },
};

/** Explains, once on each phone, the notification permission and then the exact-alarm permission. */
export const PermissionSheet = () => {
  const { t } = useTranslation('reminders');
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const hasAsked = useSelector(selectHasAskedPermission);
  const step = useSelector(selectRestrictions).find(restriction => STEPS[restriction]);
  if (hasAsked || !step || !isFocused) return null;

  const closeSheet = () => dispatch(permissionAsked());

  const askPermission = async () => {
    if (step === 'exactAlarms') {
      closeSheet();
      await dispatch(resolveRestriction(step));
      return;
    }
    const [remainingRestriction] = await dispatch(requestNotificationPermission());
    if (remainingRestriction !== 'exactAlarms') closeSheet();
  };

  return (
    <BottomSheet
      isVisible
      onClose={closeSheet}
      footer={
        <>
          <Button label={t(STEPS[step].actionKey)} onPress={askPermission} />
          <Button variant="text" label={t('actions.notNow')} onPress={closeSheet} />
        </>
      }
    >
      <Column gap="sm" align="center">
        <Pictogram name={STEPS[step].pictogram} size={96} />
        <AppText variant="heading" align="center">
          {t(`permission.${step}.title`)}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t(`permission.${step}.message`)}
        </AppText>
      </Column>
    </BottomSheet>
  );
};
