// SCAFFOLD
import type { Table } from '../storage/table';

export const PREMIUM_TABLES: Table[] = [];
