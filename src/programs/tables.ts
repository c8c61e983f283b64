// SCAFFOLD
import type { Table } from '../storage/table';

export const PROGRAM_TABLES: Table[] = [];
