import { PGlite } from '@electric-sql/pglite';
import { expect, test } from 'vitest';

import { migrations } from '../platform/migrations';

test('listings made before the search existed are entered in it', async () => {
  const database = await PGlite.create();
  for (const [name, statements] of Object.entries(migrations))
    if (name < '017') await database.exec(statements);
  await database.exec(`
    insert into users (id, email, handle, password_hash, display_name, birth_date, created_at)
    values (gen_random_uuid(), 'a@example.com', 'ann', '', 'Ann', '1990-01-01', '2027-01-01');
    insert into stores (id, owner_id, name, currency, created_at) select id, id, 'Shop', 'BBD', created_at from users;
    insert into listings (id, store_id, seller_id, title, category, type, currency, price, quantity, status,
      delivery_options, public_lat, public_lng, created_at)
    select gen_random_uuid(), id, id, title, 'home', 'sale', 'BBD', 4500, 1, status, '{pickup}', 13.1, -59.6, created_at
    from stores, (values ('Café Chair', 'active'), ('Lamp', 'removed')) as made (title, status);`);
  await database.exec(migrations['017-search'] as string);

  expect((await database.query('select words::text, price, lat from search_entries')).rows).toEqual([
    { words: "'#home' '#sale' 'cafe' 'chair'", price: 4500, lat: 13.1 },
  ]);
  expect((await database.query('select word from search_words order by word')).rows).toEqual([
    { word: 'cafe' },
    { word: 'chair' },
  ]);
  await database.close();
});
