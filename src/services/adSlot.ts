// SCAFFOLD
export interface AdSlot {}
