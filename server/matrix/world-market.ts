import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { savedSearchEndpoints } from '@social-commerce/domain/saved-searches/endpoints';
import { watchlistEndpoints } from '@social-commerce/domain/watchlist/endpoints';
import { yardSaleEndpoints } from '@social-commerce/domain/yard-sales/endpoints';

import { DAY, MINUTE } from '../src/platform/clock';
import type { TestServer } from '../testing/harness';
import { listAuction } from '../testing/market';
import type { Member } from '../testing/member';
import { orderAt } from '../testing/orders';
import { about } from '../testing/people';
import { listItem } from '../testing/selling';
import { at } from './row';
import { PLANTED } from './secrets';
import type { People } from './world';

type Thing = { id: string };

const OWNERS = { title: `${PLANTED.byOwner} chair`, location: PLANTED.ownPin };
const EVERY_DELIVERY = ['pickup', 'local_delivery', 'shipping'];

const bid = (bidder: Member, lot: Thing, body: object) => bidder.call(auctionEndpoints.bid, at(lot, body));
const move = (member: Member, order: Thing, status: string) =>
  member.call(orderEndpoints.move, at(order, { status, reason: 'Changed my mind' }));

/** Two auctions that the rival won and walked away from. */
async function seedSecondChances(server: TestServer, { owner, partner, rival }: People) {
  const abandoned = await listAuction(owner, OWNERS);
  const partnersAbandoned = await listAuction(partner, { title: 'Cedar chest' });
  await bid(partner, abandoned, { amount: '55' });
  await bid(owner, partnersAbandoned, { amount: '55' });
  for (const lot of [abandoned, partnersAbandoned])
    await bid(rival, lot, { maxAmount: PLANTED.rivalMaximum });
  server.clock.advance(DAY + MINUTE);
  await server.runJobs();
  for (const won of (await rival.call(orderEndpoints.list, { query: { role: 'buyer' } })).items)
    await move(rival, won, 'cancelled');
  const secondChance = await partner.call(auctionEndpoints.offerSecondChance, at(partnersAbandoned, {}));
  return { abandoned, secondChance };
}

async function seedAuctions({ owner, partner, rival, teen, blocked, stranger }: People) {
  const ownLot = (changes: object = {}) => listAuction(owner, { ...OWNERS, auctionDays: 3, ...changes });
  const partnersLot = (changes: object = {}) =>
    listAuction(partner, { title: 'Cedar desk', auctionDays: 3, ...changes });
  const lots = {
    auction: await ownLot(),
    buyNow: await ownLot({ buyNowPrice: '200' }),
    shippedAuction: await ownLot({ deliveryOptions: ['shipping'], buyNowPrice: '200' }),
    adultAuction: await ownLot({ buyNowPrice: '200' }),
    unsold: await ownLot(),
    ledByOwner: await partnersLot(),
    mistyped: await partnersLot(),
  };
  for (const watcher of [teen, blocked, stranger])
    for (const lot of [lots.auction, lots.adultAuction])
      await watcher.call(watchlistEndpoints.watch, about(lot));
  // It becomes adult goods only now that a teen watches it.
  await owner.call(
    listingEndpoints.edit,
    at(lots.adultAuction, { title: PLANTED.alcohol, category: 'alcohol' }),
  );
  await owner.call(auctionEndpoints.cancel, at(lots.unsold, { reason: 'Listed too soon' }));
  await bid(rival, lots.auction, { maxAmount: PLANTED.rivalMaximum });
  await bid(stranger, lots.auction, { amount: '55' });
  await bid(teen, lots.auction, { amount: '65' });
  await bid(blocked, lots.auction, { amount: '75' });
  await bid(owner, lots.ledByOwner, { maxAmount: PLANTED.ownMaximum });
  await bid(owner, lots.mistyped, { amount: '5000' });
  const bought = await partnersLot({ buyNowPrice: '90', deliveryOptions: EVERY_DELIVERY });
  const yardSale = (...titles: string[]) =>
    owner.call(yardSaleEndpoints.create, {
      body: {
        lots: titles.map((title) => ({ title, startBid: '5' })),
        auctionDays: 3,
        deliveryOptions: ['pickup'],
        location: PLANTED.ownPin,
      },
    });
  return {
    ...lots,
    boughtLot: await orderAt('placed', owner, partner, bought.id),
    yardSale: await yardSale(OWNERS.title, PLANTED.namedInText),
    adultYardSale: await yardSale(PLANTED.namedInText),
  };
}

async function seedSales({ owner, partner, teen, youth, stranger, blocked, suspended }: People) {
  const ownSale = (changes: object = {}) => listItem(owner, { ...OWNERS, quantity: 50, ...changes });
  const sale = await ownSale({ deliveryOptions: EVERY_DELIVERY });
  const teensSale = await listItem(teen, { title: 'Comics', quantity: 5 });
  const partnersSale = await listItem(partner, {
    title: 'Cedar stool',
    quantity: 50,
    location: PLANTED.agreedPin,
  });
  const soldToBlocked = await ownSale({ title: 'Kettle', location: { lat: 13.1, lng: -59.6 } });
  const place = (buyer: Member, listing: Thing, more: object) =>
    buyer.call(orderEndpoints.place, { body: { listingId: listing.id, delivery: 'pickup', ...more } });

  await place(stranger, teensSale, { note: `Call me on ${PLANTED.phone}` });
  await orderAt('accepted', owner, partner, partnersSale.id);
  // Neither a waiting order nor one that was accepted and then cancelled earns the exact pin.
  await orderAt('placed', teen, owner, sale.id);
  await move(owner, await orderAt('accepted', stranger, owner, sale.id), 'cancelled');
  const disputedOrder = await orderAt('ready', partner, owner, sale.id);
  await partner.call(orderEndpoints.askForHelp, at(disputedOrder, { message: 'Nobody answers' }));
  return {
    sale,
    teensSale,
    partnersSale,
    disputedOrder,
    shippedSale: await ownSale({ deliveryOptions: ['shipping'] }),
    adultSale: await ownSale({ title: PLANTED.alcohol, category: 'alcohol' }),
    flaggedSale: await ownSale({ title: PLANTED.namedInText, category: 'food' }),
    hiddenSale: await ownSale({ title: PLANTED.underReview }),
    suspendedSale: await listItem(suspended, {
      title: PLANTED.bySuspended,
      location: { lat: 13.1, lng: -59.6 },
    }),
    youthsSale: await listItem(youth, { title: 'Skateboard' }),
    placedOrder: await place(partner, sale, { delivery: 'shipping', shippingAddress: PLANTED.address }),
    completedOrder: await orderAt('completed', partner, owner, sale.id),
    orderAcrossBlock: await orderAt('completed', blocked, owner, soldToBlocked.id),
    movePin: () => owner.call(listingEndpoints.edit, at(soldToBlocked, { location: PLANTED.movedPin })),
  };
}

export async function seedMarket(server: TestServer, people: People) {
  const save = (member: Member) => member.call(savedSearchEndpoints.save, { body: { maxPrice: '1000' } });
  // These match every listing below, so each member is alerted to all that the rules let through.
  for (const member of [people.teen, people.blocked, people.stranger]) await save(member);
  return {
    savedSearch: await save(people.owner),
    ...(await seedSecondChances(server, people)),
    ...(await seedAuctions(people)),
    ...(await seedSales(people)),
  };
}

export type Market = Awaited<ReturnType<typeof seedMarket>>;
