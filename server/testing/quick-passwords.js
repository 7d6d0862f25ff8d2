// A real hash takes a fifth of a second, and most tests make an account.
exports.QUICK_COST = { N: 16, r: 8, p: 1 };
