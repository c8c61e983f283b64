// SCAFFOLD
export const todayStates = [];
