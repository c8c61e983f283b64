// SCAFFOLD
export const backupStates = [];
