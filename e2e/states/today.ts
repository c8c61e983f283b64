export const todayStates = [
  { name: 'today-morning' },
  {
    name: 'today-afternoon-12-hour',
    scenario: {
      now: '2027-01-15T16:30+03:00',
      controls: { device: { uses24HourClock: false } },
    },
  },
  { name: 'today-holy-night', scenario: { now: '2027-01-22T18:40+03:00' } },
  {
    name: 'today-night-estimated',
    scenario: { city: 'berlin', now: '2027-06-21T23:30+02:00' },
  },
];
