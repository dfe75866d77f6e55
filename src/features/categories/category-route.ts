/** The `id` in `/category/[id]` that lists the entries without a category. */
export const UNCATEGORIZED_ROUTE_ID = 'none';
