export const ocs = {};
