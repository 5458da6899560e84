export const polars = {};
