// SCAFFOLD
export const journalStates = [];
