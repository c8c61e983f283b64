// SCAFFOLD
export const qiblaStates = [];
