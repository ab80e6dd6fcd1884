import { SECOND_MS } from '@kushal/domain/common/time.js';

import { useNow } from '../../hooks/useNow.js';
import { AppText } from '../../widgets/AppText.js';

/** The minutes and seconds until `endsAt`. */
export const Countdown = ({ endsAt }) => {
  const secondCount = Math.max(0, Math.ceil((endsAt - useNow(SECOND_MS)) / SECOND_MS));

  return (
    <AppText role="timer" variant="amount" color="illustrationTint">
      {`${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`}
    </AppText>
  );
};
