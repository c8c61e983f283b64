// SCAFFOLD
import type { Table } from '../storage/table';

export const DHIKR_TABLES: Table[] = [];
