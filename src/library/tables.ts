// SCAFFOLD
import type { Table } from '../storage/table';

export const LIBRARY_TABLES: Table[] = [];
