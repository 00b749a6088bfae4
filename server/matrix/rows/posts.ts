import { at, MEMBERS, members, NOBODY_SEES, OK, OWNER_ACTS, OWNER_SEES, row, UNBLOCKED } from '../row';

const COMMENT = { text: 'Nice' };

export const POST_ROWS = [
  row('POST /posts', 'a new post', MEMBERS, (_, own) => ({
    body: { text: 'Hello', mediaUrls: [own.photoUrl] },
  })),
  row('POST /posts', "in the owner's group", members(403, { owner: OK }), (w) => ({
    body: { text: 'Hello', groupId: w.publicGroup.id },
  })),
  row('GET /feed', 'their own', MEMBERS),
  row('GET /users/:id/posts', "the owner's", UNBLOCKED, (w) => at(w.owner)),
  row('GET /users/:id/posts', "a teen's", MEMBERS, (w) => at(w.youth)),
  row('GET /users/:id/posts', "a private group member's", MEMBERS, (w) => at(w.partner)),
  row('GET /users/:id/posts', "a suspended member's", NOBODY_SEES, (w) => at(w.suspended)),
  row('GET /groups/:id/posts', 'a public group', MEMBERS, (w) => at(w.publicGroup)),
  row('GET /groups/:id/posts', 'a private group', OWNER_SEES, (w) => at(w.privateGroup)),
  ...[
    'GET /posts/:id',
    'GET /posts/:id/comments',
    'POST /posts/:id/comments',
    'PUT /posts/:id/like',
    'DELETE /posts/:id/like',
  ].flatMap((route) => {
    const body = route.startsWith('POST') ? COMMENT : undefined;
    return [
      row(route, 'a public post', UNBLOCKED, (w) => at(w.post, body)),
      row(route, 'a post for followers', OWNER_SEES, (w) => at(w.followersPost, body)),
      row(route, "a private group's post", OWNER_SEES, (w) => at(w.privatePost, body)),
      row(route, 'a post under review', OWNER_SEES, (w) => at(w.hiddenPost, body)),
      row(route, "a teen's post", OWNER_SEES, (w) => at(w.youthsPost, body)),
    ];
  }),
  row('GET /posts/:id/comments', 'by a blocker and a suspended member', MEMBERS, (w) => at(w.partnersPost)),
  row('POST /posts/:id/comments', "a teen's public post", members(403, { owner: OK }), (w) =>
    at(w.youthsPublicPost, COMMENT),
  ),
  row('POST /posts/:id/comments', 'a reply to the owner', members(OK, { blocked: 422 }), (w) =>
    at(w.partnersPost, { ...COMMENT, parentId: w.comment.id }),
  ),
  row('DELETE /posts/:id', "the owner's", OWNER_ACTS, (w) => at(w.post)),
  row('DELETE /posts/:id', "a member's, in the owner's group", OWNER_SEES, (w) => at(w.privatePost)),
  row('DELETE /comments/:id', "the owner's", OWNER_SEES, (w) => at(w.comment)),

  row('POST /reels', 'a new reel', MEMBERS, (_, own) => ({
    body: { videoUrl: own.videoUrl, thumbUrl: own.photoUrl },
  })),
  row('GET /reels', 'the newest', MEMBERS),
  row('GET /users/:id/reels', "the owner's", UNBLOCKED, (w) => at(w.owner)),
  row('GET /users/:id/reels', "a teen's", MEMBERS, (w) => at(w.youth)),
  ...[
    'GET /reels/:id',
    'GET /reels/:id/comments',
    'POST /reels/:id/comments',
    'PUT /reels/:id/like',
    'DELETE /reels/:id/like',
  ].flatMap((route) => {
    const body = route.startsWith('POST') ? COMMENT : undefined;
    return [
      row(route, "an adult's reel", UNBLOCKED, (w) => at(w.reel, body)),
      row(route, "a teen's reel", OWNER_SEES, (w) => at(w.youthsReel, body)),
    ];
  }),
  row('DELETE /reels/:id', "the owner's", OWNER_ACTS, (w) => at(w.reel)),
];
