export type HapticKind = 'light' | 'medium' | 'selection' | 'success' | 'error';
