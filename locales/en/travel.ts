export const travel = {};
