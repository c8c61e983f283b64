// SCAFFOLD
export const prayerStates = [];
