import { Linking } from 'react-native';

export const linking = {
  /** Linking.openURL rejects when no installed app handles the URL. */
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false
    ),
};
