import type { Page } from '@social-commerce/domain/api/page';

export type KeyOf<Item> = (item: Item) => string;

export function idOf(item: unknown): string {
  return (item as { id: string }).id;
}

/** Every item once. One that moved while the list was being read comes on two pages. */
export function itemsOf<Item>(data: { pages: Page<Item>[] } | undefined, keyOf: KeyOf<Item> = idOf): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [keyOf(item), item])).values()];
}
