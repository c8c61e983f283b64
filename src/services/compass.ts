// SCAFFOLD
export interface Compass {}
