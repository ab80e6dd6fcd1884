import { formatPaise } from '@kushal/domain/common/money.js';

import { createFormatters } from './createFormatters.js';

/** Returns a notification's sentence. `instant` is also given as `when`, `amountPaise` as `amount`. */
export const describeNotification = (t, { area, type, params }) =>
  t([`${area}:notifications.${type}`, 'account:inbox.fallback'], {
    replace: {
      ...params,
      when: params.instant && createFormatters(t).formatDateTime(params.instant),
      amount: formatPaise(params.amountPaise ?? 0),
    },
  });
