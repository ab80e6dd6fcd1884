import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { AppText } from '../AppText.js';
import { Column } from '../Column.js';
import { Icon } from '../Icon.js';
import { Row } from '../Row.js';

/** A control's label, with its `hint` or, instead, its `error` (`{ reason, details }`). */
export const Field = ({ label, hint, error, isOptional, fill, children }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <Column gap="xs" fill={fill}>
      <AppText variant="captionStrong">
        {isOptional ? t('optionalLabel', { label }) : label}
      </AppText>
      {children}
      {error && (
        <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
          <Icon name="alert-circle-outline" size={18} color="error" />
          <AppText variant="caption" color="error">
            {getErrorMessage(error)}
          </AppText>
        </Row>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
};
