import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

interface Mail {
  to: string[];
  raw: string;
  code: string;
}

/** A real SMTP server on loopback that wants a password, with the settings that point at it. */
export async function startMailbox(options: SMTPServerOptions = {}, host = '127.0.0.1') {
  const unread: Mail[] = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    logger: false,
    onAuth: ({ username, password }, _session, done) =>
      username === 'market' && password === 'p@ss'
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    onData(stream, { envelope }, done) {
      void text(stream).then((raw) => {
        const code = /code is (\w{4}-\w{4})/.exec(raw)?.[1] ?? '';
        unread.push({ to: envelope.rcptTo.map(({ address }) => address), raw, code });
        arrivals.emit('mail');
        done();
      });
    },
    ...options,
  });
  await once(smtp.listen(0, host), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    unread,
    settings: { SMTP_URL: `smtp://market:p%40ss@${host}:${port}`, MAIL_FROM: 'Market <market@example.com>' },
    /** Takes the oldest mail to this address, waiting for one if need be. */
    async next(address: string) {
      const signal = AbortSignal.timeout(15_000);
      for (;;) {
        const index = unread.findIndex((mail) => mail.to.includes(address));
        if (index >= 0) return unread.splice(index, 1)[0] as Mail;
        await once(arrivals, 'mail', { signal });
      }
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
