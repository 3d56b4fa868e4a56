export const fanfic = {};
