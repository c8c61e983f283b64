// SCAFFOLD
export const dhikrStates = [];
