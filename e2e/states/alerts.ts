import { enablePrayers } from '../../dev/sampleData/alerts';

const RESTRICTED_ANDROID = {
  documents: {
    alertSettings: {
      prayers: {
        ...enablePrayers(['fajr', 'maghrib', 'isha']),
        dhuhr: { enabled: true, silent: true },
      },
      notifyLeadMin: 10,
      dailyMessageEnabled: true,
      suhoorLeadMin: 45,
    },
  },
  controls: {
    notifier: {
      platform: 'android',
      allowsExactAlarms: false,
      isBatteryOptimized: true,
    },
  },
};

async function openAlertSettings({ app, t }) {
  await app.getButton(t('settings.alerts.choose')).click();
  await app.getText(t('alerts.lead.title')).waitFor();
}

async function openAlertCheck({ app, t }) {
  await app.getButton(t('settings.alerts.check')).click();
  await app.getButton(t('alerts.check.sendTest')).waitFor();
}

export const alertsStates = [
  { name: 'alerts-bells', path: 'times', scenario: RESTRICTED_ANDROID },
  {
    name: 'alerts-denied',
    path: 'times',
    scenario: { controls: { notifier: { permission: 'denied' } } },
    async prepare({ page, t }) {
      const name = t('alerts.bell', { name: t('prayer.names.asr') });
      await page.getByRole('switch', { name }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'alerts-settings',
    path: 'settings',
    scenario: RESTRICTED_ANDROID,
    prepare: openAlertSettings,
  },
  {
    name: 'alerts-message-time',
    path: 'settings',
    async prepare({ app, page, t }) {
      await openAlertSettings({ app, t });
      await app.getText(t('alerts.dailyMessage.time')).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'alerts-check',
    path: 'settings',
    scenario: RESTRICTED_ANDROID,
    prepare: openAlertCheck,
  },
  {
    name: 'alerts-check-failed',
    path: 'settings',
    scenario: {
      documents: RESTRICTED_ANDROID.documents,
      controls: { notifier: { failsScheduling: true } },
    },
    prepare: openAlertCheck,
  },
];
