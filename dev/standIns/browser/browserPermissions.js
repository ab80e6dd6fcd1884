import { readPosition } from '../../../src/services/readPosition.js';

const PERMISSION_NAMES = { camera: 'camera', microphone: 'microphone', location: 'geolocation' };

const STATUSES = { granted: 'granted', prompt: 'denied', denied: 'blocked' };

export const browserLocation = { getCurrentPosition: () => readPosition(navigator.geolocation) };

const checkPermission = async name => {
  const { state } = await navigator.permissions.query({ name: PERMISSION_NAMES[name] });
  return STATUSES[state];
};

/** A browser prompts for a permission only when the page uses the device. */
const accessDevice = async name => {
  if (name === 'location') {
    await browserLocation.getCurrentPosition();
    return;
  }
  const constraints = name === 'camera' ? { video: true } : { audio: true };
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  stream.getTracks().forEach(track => track.stop());
};

export const browserPermissions = {
  check: checkPermission,
  request: async name => {
    try {
      await accessDevice(name);
      return 'granted';
    } catch (error) {
      return error.name === 'NotFoundError' ? 'unavailable' : checkPermission(name);
    }
  },
  openSettings: async () => console.info('Change permissions in the site settings of the browser.'),
};
