// SCAFFOLD
export const lookingBackStates = [];
