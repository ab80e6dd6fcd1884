/** Builds `services.config` from the settings of .env. Throws with the name of a missing one. */
export const readAppConfig = settings => {
  const missingNames = Object.keys(settings).filter(name => !settings[name]);
  if (missingNames.length > 0)
    throw new Error(`Missing required setting ${missingNames.join(', ')}`);

  return {
    firebase: {
      projectId: settings.FIREBASE_PROJECT_ID,
      apiKey: settings.FIREBASE_API_KEY,
      appId: settings.FIREBASE_APP_ID,
    },
    supportPhone: settings.SUPPORT_PHONE,
    grievanceEmail: settings.GRIEVANCE_EMAIL,
  };
};
