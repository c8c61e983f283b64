// SCAFFOLD
export const shareStates = [];
