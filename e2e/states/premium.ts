// SCAFFOLD
export const premiumStates = [];
