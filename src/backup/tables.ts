// SCAFFOLD
import type { Table } from '../storage/table';

export const BACKUP_TABLES: Table[] = [];
