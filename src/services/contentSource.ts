// SCAFFOLD
export interface ContentSource {}
