// SCAFFOLD
import type { ContentSource } from '../src/services/contentSource';

export const contentSource = {} as ContentSource;
