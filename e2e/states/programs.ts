// SCAFFOLD
export const programsStates = [];
