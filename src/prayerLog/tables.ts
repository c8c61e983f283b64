// SCAFFOLD
import type { Table } from '../storage/table';

export const PRAYER_LOG_TABLES: Table[] = [];
