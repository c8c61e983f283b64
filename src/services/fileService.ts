// SCAFFOLD
export interface FileService {}
