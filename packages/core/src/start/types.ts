export type FavouredEnd = 'pin' | 'boat' | 'square';
