// SCAFFOLD
export interface ShareService {}
