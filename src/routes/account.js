export const ACCOUNT_ROUTES = {
  HOME: 'Home',
  ACCOUNT: 'Account',
  SIGN_IN: 'SignIn',
  INBOX: 'Inbox',
  DELIVERY_AREA: 'DeliveryArea',
  PROFILES: 'Profiles',
  /** Params: profileId? to edit, relation? to preset. */
  PROFILE_FORM: 'ProfileForm',
  ADDRESSES: 'Addresses',
  /** Params: addressId? to edit. */
  ADDRESS_FORM: 'AddressForm',
  SIGN_IN_METHODS: 'SignInMethods',
  HELP: 'Help',
  PRIVACY: 'Privacy',
  DELETE_ACCOUNT: 'DeleteAccount',
  OPERATOR_MORE: 'OperatorMore',
  SERVICE_AREAS: 'ServiceAreas',
  AUDIT_EVENTS: 'AuditEvents',
};
