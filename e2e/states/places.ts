// SCAFFOLD
export const placesStates = [];
