// SCAFFOLD
import type { Table } from '../storage/table';

export const CALENDAR_TABLES: Table[] = [];
