import { useMemo } from 'react';

import { buildDialerUrl, buildDirectionsUrl } from '../utilities/links.js';
import { useErrorMessage } from './useErrorMessage.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

/** Returns functions that open other apps, and that explain when none can handle the link. */
export const useLinks = () => {
  const { linking } = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return useMemo(() => {
    const openUrl = async (url, error = { reason: 'link_unavailable' }) => {
      if (!(await linking.openUrl(url))) showToast({ message: getErrorMessage(error) });
    };
    return {
      openUrl,
      openDirections: position => openUrl(buildDirectionsUrl(position)),
      dialNumber: phoneNumber =>
        openUrl(buildDialerUrl(phoneNumber), {
          reason: 'dialer_unavailable',
          details: { phoneNumber },
        }),
    };
  }, [linking, showToast, getErrorMessage]);
};
