// SCAFFOLD
import type { Table } from '../storage/table';

export const PRAYER_TABLES: Table[] = [];
