// SCAFFOLD
export const calendarStates = [];
