export const idols = {};
