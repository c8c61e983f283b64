export const qiblaStates = [
  {
    name: 'qibla-aligned',
    path: 'qibla',
    scenario: { controls: { compass: { magneticHeading: 145 } } },
  },
  {
    name: 'qibla-uncalibrated',
    path: 'qibla',
    scenario: { controls: { compass: { accuracyDegrees: 40 } } },
  },
  {
    name: 'qibla-no-sensor',
    path: 'qibla',
    scenario: { controls: { compass: { hasSensor: false } } },
    prepare: ({ app, t }) =>
      app.getText(t('qibla.instruction.unavailable')).waitFor(),
  },
  { name: 'qibla-near-kaaba', path: 'qibla', scenario: { city: 'makkah' } },
];
