export const TIP_ROUTES = {
  TIPS: 'Tips',
  /** Params: tipId. */
  TIP: 'Tip',
  TIP_ADMIN: 'TipAdmin',
  /** Params: articleId, language. */
  TIP_FORM: 'TipForm',
};
