// SCAFFOLD
import type { Table } from '../storage/table';

export const JOURNAL_TABLES: Table[] = [];
