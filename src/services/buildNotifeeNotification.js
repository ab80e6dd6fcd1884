import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from '@notifee/react-native';

import { COLORS } from '../styles/tokens.js';

/** The buttons of each notification category. A group of doses is never marked all at once. */
const CATEGORY_ACTIONS = {
  dose: ['taken', 'snoozed', 'skipped'],
  doseGroup: ['snoozed'],
  renewal: [],
  notice: [],
};

const CHANNEL_IDS = { dose: 'doses', doseGroup: 'doses', renewal: 'doses', notice: 'notices' };

export const DOSE_CHANNEL_ID = CHANNEL_IDS.dose;

/** Android renders a notification's title and body as HTML. */
const escapeHtml = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');

export const buildAndroidChannels = labels =>
  ['doses', 'notices'].map(id => ({
    id,
    name: labels.channels[id],
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
  }));

export const buildIosCategories = labels =>
  Object.entries(CATEGORY_ACTIONS).map(([id, actionIds]) => ({
    id,
    hiddenPreviewsShowTitle: true,
    hiddenPreviewsBodyPlaceholder: labels.hiddenBody,
    actions: actionIds.map(actionId => ({
      id: actionId,
      title: labels.actions[actionId],
      foreground: false,
    })),
  }));

export const buildAndroidNotification = ({ title, body, category }, labels) => ({
  title: escapeHtml(title),
  body: escapeHtml(body),
  android: {
    channelId: CHANNEL_IDS[category],
    smallIcon: 'ic_notification',
    color: COLORS.primary,
    category: AndroidCategory.REMINDER,
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
    showTimestamp: true,
    style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
    pressAction: { id: 'default' },
    // An action with no launchActivity runs the background handler without opening the app.
    actions: CATEGORY_ACTIONS[category].map(id => ({
      title: labels.actions[id],
      pressAction: { id },
    })),
  },
});

export const buildIosNotification = ({ title, body, category }) => ({
  title,
  body,
  ios: {
    categoryId: category,
    sound: 'default',
    interruptionLevel: category === 'notice' ? 'active' : 'timeSensitive',
  },
});
