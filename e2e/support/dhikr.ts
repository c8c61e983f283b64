export function createDhikrScenario(setId, count) {
  return {
    rows: {
      dhikrCounts: [{ setId, count, updatedAt: '2027-01-15T06:00:00.000Z' }],
    },
  };
}
