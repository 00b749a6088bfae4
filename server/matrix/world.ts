import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { mediaEndpoints } from '@social-commerce/domain/media/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { Mp4OutputFormat } from 'mediabunny';

import { issueResetCode } from '../src/accounts/reset-codes';
import { DAY } from '../src/platform/clock';
import { transact } from '../src/platform/transaction';
import type { TestServer } from '../testing/harness';
import { type Member, picture } from '../testing/member';
import { about } from '../testing/people';
import { makeVideo } from '../testing/video';
import { seedDesk } from './world-desk';
import { seedMarket } from './world-market';
import { seedSocial } from './world-social';

async function seedPeople(server: TestServer) {
  const named = (handle: string) => ({ handle, displayName: `Member ${handle}` });
  const bornIn = server.clock.now().getUTCFullYear() - 15;
  return {
    stranger: await server.member(named('stranger')),
    owner: await server.member(named('owner')),
    blocked: await server.member(named('blocked')),
    teen: await server.member({ ...named('fifteen'), birthDate: `${bornIn}-03-10` }),
    suspended: await server.member(named('barred')),
    moderator: await server.moderator(named('staff')),
    /** The owner's friend, customer and supplier. */
    partner: await server.member(named('partner')),
    /** Only bids, and approves followers so as never to be suggested. */
    rival: await server.member({ handle: 'unnamed_bidder', displayName: 'Rival' }),
    /** A second teen, for what the actors may do to one. The owner is an approved follower. */
    youth: await server.member({ ...named('youth'), birthDate: `${bornIn}-03-09` }),
    /** Waits for the owner's answers. */
    applicant: await server.member(named('applicant')),
    /** Has asked to be deleted. */
    leaver: await server.member(named('leaver')),
  };
}

export type People = Awaited<ReturnType<typeof seedPeople>>;

async function startUpload(member: Member, kind: 'image' | 'video', file: Buffer) {
  const { uploadUrl } = await member.call(mediaEndpoints.startUpload, {
    body: { kind, contentType: 'any', bytes: file.length },
  });
  return { params: { id: uploadUrl.split('/').at(-1)! }, file };
}

/** What each actor needs for calls about their own things. */
async function seedBelongings(server: TestServer, member: Member, video: Buffer) {
  const store = await member.call(storeEndpoints.save, { body: { name: `Store of ${member.user.handle}` } });
  const { code } = await transact(server.context, (tx) =>
    issueResetCode(server.context, tx, member.id, 7 * DAY),
  );
  return {
    member,
    store,
    resetCode: code,
    photoUrl: (await member.upload()).url,
    videoUrl: (await member.upload(video, 'video')).url,
  };
}

export type Belongings = Awaited<ReturnType<typeof seedBelongings>>;

/** One of everything, in each state that a rule turns on. It is made through the API, as members would make it. */
export async function seedWorld(server: TestServer) {
  const people = await seedPeople(server);
  const { owner, blocked, rival } = people;
  await rival.call(accountEndpoints.editMe, { body: { approveFollowers: true } });
  const video = await makeVideo({ seconds: 1 });
  const belongings = (member: Member) => seedBelongings(server, member, video);
  const own = {
    stranger: await belongings(people.stranger),
    owner: await belongings(owner),
    blocked: await belongings(blocked),
    teen: await belongings(people.teen),
    suspended: await belongings(people.suspended),
    moderator: await belongings(people.moderator),
  };
  const market = await seedMarket(server, people);
  const social = await seedSocial(people, market);
  // Last, so that the blocked member has a follow, a thread, a watch and an order to lose.
  await owner.call(peopleEndpoints.block, about(blocked));
  await market.movePin();
  const desk = await seedDesk(people, market, social);
  own.suspended.member = await people.suspended.signInAgain();
  const uploads = {
    jpeg: await startUpload(owner, 'image', await picture().jpeg().toBuffer()),
    webm: await startUpload(owner, 'video', video),
    mp4: await startUpload(
      owner,
      'video',
      await makeVideo({ seconds: 1, likeAPhone: true, format: new Mp4OutputFormat() }),
    ),
  };
  await server.runJobs();
  // Renews the tokens that lapsed when the clock moved.
  for (const { member } of Object.values(own)) await member.call(accountEndpoints.me);
  return { ...people, ...market, ...social, ...desk, own, uploads };
}

export type World = Awaited<ReturnType<typeof seedWorld>>;
