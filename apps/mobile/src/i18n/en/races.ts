export const races = {};
