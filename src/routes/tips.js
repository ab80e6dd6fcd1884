export const TIP_ROUTES = {
  TIPS: 'Tips',
  /** Params: tipId. */
  TIP: 'Tip',
  TIP_ADMIN: 'TipAdmin',
  /** Params: tipId? to edit. */
  TIP_FORM: 'TipForm',
};
