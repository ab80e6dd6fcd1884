import { Platform } from 'react-native';

export const buildDialerUrl = phoneNumber => `tel:${phoneNumber.replace(/[^+\d]/g, '')}`;

/** Returns a link that opens a route to `{ lat, lng }` in the phone's map app. */
export const buildDirectionsUrl = ({ lat, lng }) =>
  Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
