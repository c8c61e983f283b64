// SCAFFOLD
import type { Table } from '../storage/table';

export const MOOD_TABLES: Table[] = [];
