// SCAFFOLD
export const libraryStates = [];
