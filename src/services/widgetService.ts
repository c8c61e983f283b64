// SCAFFOLD
export interface WidgetService {}
