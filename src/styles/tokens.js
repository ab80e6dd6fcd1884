export const COLORS = {
  primary: '#C2410C',
  primaryTint: '#FFF1E9',
  illustration: '#F0703C',
  illustrationTint: '#FBC9AE',
  success: '#14733C',
  successTint: '#E6F5EC',
  warning: '#8A5300',
  warningTint: '#FFF4DB',
  error: '#B4123A',
  errorTint: '#FDECEF',
  info: '#1F5AA6',
  infoTint: '#EAF1FA',
  text: '#1E2A3A',
  secondaryText: '#5B6675',
  background: '#F5F8FC',
  surface: '#FFFFFF',
  divider: '#E1E8F1',
  outline: '#C5CFDC',
  star: '#D99A00',
  scrim: 'rgba(30, 42, 58, 0.55)',
  transparent: 'transparent',
};

/** The foreground, background and border of a tag, notice or tinted card. */
export const TONES = {
  primary: { color: COLORS.primary, tint: COLORS.primaryTint, border: COLORS.illustrationTint },
  success: { color: COLORS.success, tint: COLORS.successTint, border: '#BFE3CD' },
  warning: { color: COLORS.warning, tint: COLORS.warningTint, border: '#F0DBA8' },
  error: { color: COLORS.error, tint: COLORS.errorTint, border: '#F5C6D0' },
  info: { color: COLORS.info, tint: COLORS.infoTint, border: '#C9DBF2' },
  neutral: { color: COLORS.secondaryText, tint: COLORS.background, border: COLORS.divider },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { tag: 6, control: 10, card: 12, sheet: 20, pill: 999 };

export const TOUCH_TARGET = 48;

export const COMPACT_CONTROL_HEIGHT = 36;
