import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { resolveRestriction } from '../../actions/notificationPermissions.js';
import { reconciliationRequested } from '../../reducers/reminders.js';
import { selectHasSchedulingFailed, selectRestrictions } from '../../selectors/reminders.js';
import { Button } from '../../widgets/Button.js';
import { Notice } from '../../widgets/Notice.js';

const STYLES = {
  notifications: { tone: 'error', icon: 'bell-off-outline' },
  exactAlarms: { tone: 'warning', icon: 'alarm-off' },
  battery: { tone: 'warning', icon: 'battery-alert-variant-outline' },
};

/** The most serious of the `restrictionTypes` that keep reminders from arriving, with its remedy. */
export const RestrictionNotice = ({ restrictionTypes = Object.keys(STYLES) }) => {
  const { t } = useTranslation('reminders');
  const dispatch = useDispatch();
  const hasFailed = useSelector(selectHasSchedulingFailed);
  const restriction = useSelector(selectRestrictions).find(type => restrictionTypes.includes(type));

  if (hasFailed) {
    return (
      <Notice
        tone="error"
        title={t('schedulingFailed.title')}
        message={t('schedulingFailed.message')}
      >
        <Button
          isCompact
          variant="outlined"
          tone="error"
          label={t('actions.retry')}
          onPress={() => dispatch(reconciliationRequested())}
        />
      </Notice>
    );
  }
  if (!restriction) return null;

  return (
    <Notice
      {...STYLES[restriction]}
      title={t(`restrictions.${restriction}.title`)}
      message={t(`restrictions.${restriction}.message`)}
    >
      <Button
        isCompact
        variant="outlined"
        label={t('actions.openSettings')}
        onPress={() => dispatch(resolveRestriction(restriction))}
      />
    </Notice>
  );
};
