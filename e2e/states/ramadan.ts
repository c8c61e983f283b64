// SCAFFOLD
export const ramadanStates = [];
