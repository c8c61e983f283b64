// SCAFFOLD
export interface Authenticator {}
