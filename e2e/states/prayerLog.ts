// SCAFFOLD
export const prayerLogStates = [];
