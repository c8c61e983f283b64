// SCAFFOLD
import type { Table } from '../storage/table';

export const ALERT_TABLES: Table[] = [];
