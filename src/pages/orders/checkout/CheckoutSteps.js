import { useTranslation } from 'react-i18next';

import { StepIndicator } from '../../../widgets/StepIndicator.js';

const STEP_NAMES = ['cart', 'address', 'payment'];

export const CheckoutSteps = ({ stepName }) => {
  const { t } = useTranslation('orders');

  return (
    <StepIndicator
      labels={STEP_NAMES.map(name => t(`steps.${name}`))}
      currentIndex={STEP_NAMES.indexOf(stepName)}
    />
  );
};
