// SCAFFOLD
import type { Table } from '../storage/table';

export const RAMADAN_TABLES: Table[] = [];
