import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { activeRoleChanged } from '../../reducers/session.js';
import { selectActiveRole, selectRole } from '../../selectors/session.js';
import { Button } from '../../widgets/Button.js';

/** Moves a doctor or an operator between their work and their patient side. */
export const RoleSwitchButton = () => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const role = useSelector(selectRole);
  const nextRole = useSelector(selectActiveRole) === 'patient' ? role : 'patient';
  if (role === 'patient') return null;

  return (
    <Button
      variant="outlined"
      icon="swap-horizontal"
      label={t(`account.switchTo.${nextRole}`)}
      onPress={() => dispatch(activeRoleChanged(nextRole))}
    />
  );
};
