interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Follows a list's cursors to its end. */
export async function everyItem<Item>(
  pageAt: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
  limit = 50,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await pageAt({ cursor, limit });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
