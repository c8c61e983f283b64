// SCAFFOLD
export const alertsStates = [];
