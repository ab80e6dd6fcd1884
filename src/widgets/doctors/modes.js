export const MODE_ICONS = { clinic: 'hospital-building', video: 'video-outline' };

/** Returns the `{ value, label, icon }` options of a consultation's mode. */
export const listModeOptions = t =>
  Object.entries(MODE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`doctors:modes.${value}`),
  }));
