export const composers = {};
