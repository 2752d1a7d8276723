import type { TextRule } from './text';

export const TASK_TITLE_RULE: TextRule = { fieldName: 'task title', maxGraphemeCount: 80 };
