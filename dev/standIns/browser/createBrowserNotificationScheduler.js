import { DAY_MS, SECOND_MS } from '@kushal/domain/common/time.js';

import { COLORS } from '../../../src/styles/tokens.js';

const PERIODS_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };
const CATEGORY_ACTIONS = { dose: ['taken', 'snoozed', 'skipped'], doseGroup: ['snoozed'] };

/** An inbox alert covers the back arrow, so it leaves as a phone's banner does. */
const BANNER_DURATION_MS = 5 * SECOND_MS;

const ALERT_STYLE = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000; padding: 12px;
  border-radius: 16px; background: ${COLORS.surface}; color: ${COLORS.text}; cursor: pointer;
  box-shadow: 0 4px 24px #0005; font: 15px HindSiliguri-Regular, sans-serif; white-space: pre-line`;
const BUTTON_STYLE = `min-height: 44px; padding: 0 16px 0 0; border: 0; background: none;
  color: ${COLORS.primary}; font: inherit; font-weight: 600; cursor: pointer`;

const createElement = (tagName, textContent, cssText = '') => {
  const element = Object.assign(document.createElement(tagName), { textContent });
  element.style.cssText = cssText;
  return element;
};

/**
 * The preview's NotificationScheduler: a timer that shows an alert on the page while the tab is
 * open. localStorage's `notificationRestrictions`, such as "exactAlarms,battery", simulates denials.
 */
export const createBrowserNotificationScheduler = () => {
  const pending = new Map();
  const displayed = new Map();
  let labels;
  let bannerTimer;
  let listener = () => {};

  const dismiss = id => {
    displayed.get(id)?.element.remove();
    displayed.delete(id);
  };

  const display = ({ id, title, body, category, subject, route }) => {
    const handleClick = (event, type, actionId) => {
      event.stopPropagation();
      dismiss(id);
      if (type) listener({ type, actionId, subject, route });
    };
    const createButton = (label, type, actionId) => {
      const button = createElement('button', label, BUTTON_STYLE);
      button.onclick = event => handleClick(event, type, actionId);
      return button;
    };
    const element = createElement('div', '', ALERT_STYLE);
    element.setAttribute('role', 'alert');
    element.onclick = event => handleClick(event, 'pressed');
    element.append(
      createElement('strong', title),
      createElement('div', body),
      ...(CATEGORY_ACTIONS[category] ?? []).map(actionId =>
        createButton(labels.actions[actionId], 'action', actionId)
      ),
      createButton('×')
    );
    dismiss(id);
    displayed.set(id, { element, subject });
    document.body.append(element);
  };

  setInterval(() => {
    for (const trigger of [...pending.values()].filter(({ fireAt }) => fireAt <= Date.now())) {
      const { id, fireAt, repeat, subject, route } = trigger;
      if (repeat) pending.set(id, { ...trigger, fireAt: fireAt + PERIODS_MS[repeat] });
      else pending.delete(id);
      display(trigger);
      listener({ type: 'delivered', subject, route });
    }
  }, SECOND_MS);

  const getSignature = trigger => JSON.stringify(trigger);
  const removeRestriction = restriction => {
    const restrictions = localStorage.getItem('notificationRestrictions') ?? '';
    localStorage.setItem('notificationRestrictions', restrictions.replace(restriction, ''));
  };

  return {
    limits: { maxTriggerCount: 50, canDelayRepeats: true },
    configure: async newLabels => {
      labels = newLabels;
    },
    getSignature,
    listPending: async () =>
      [...pending.values()].map(trigger => ({
        id: trigger.id,
        subject: trigger.subject,
        signature: getSignature(trigger),
        overdueAt: trigger.fireAt <= Date.now() ? trigger.fireAt : null,
      })),
    schedule: async trigger => {
      pending.set(trigger.id, trigger);
    },
    cancel: async ids => ids.forEach(id => pending.delete(id)),
    listDisplayed: async () => [...displayed].map(([id, { subject }]) => ({ id, subject })),
    dismiss: async ids => ids.forEach(dismiss),
    displayNow: async content => {
      display({ id: 'notice', ...content });
      clearTimeout(bannerTimer);
      bannerTimer = setTimeout(() => dismiss('notice'), BANNER_DURATION_MS);
    },
    listRestrictions: async () =>
      (localStorage.getItem('notificationRestrictions') ?? '').split(',').filter(Boolean),
    requestPermission: async () => removeRestriction('notifications'),
    openSettings: async restriction => removeRestriction(restriction),
    getInitialRoute: async () => null,
    subscribe: newListener => {
      listener = newListener;
      return () => {
        listener = () => {};
      };
    },
  };
};
