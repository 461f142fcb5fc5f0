import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server that keeps what it is sent. It can be stopped, and started on the same port. */
export async function testSmtp({ selfSigned = false } = {}) {
  const inbox: { to: string; raw: string }[] = [];
  const state = { refusing: false };
  let server: any;
  let port = 0;

  async function onData(stream: any, { envelope }: any, done: (error?: Error) => void) {
    const mail = { to: envelope.rcptTo[0].address, raw: await text(stream) };
    if (state.refusing)
      return done(new Error(`Refused "${/Subject: .*/.exec(mail.raw)}" to ${mail.to}`));
    inbox.push(mail);
    done();
  }

  async function start() {
    server = new SMTPServer({
      disabledCommands: selfSigned ? ['AUTH'] : ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData,
    });
    server.on('error', () => {});
    await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
    port = (server.server.address() as AddressInfo).port;
  }

  await start();
  const lastTo = (address: string) => inbox.findLast(({ to }) => to === address)!.raw;
  return {
    url: `smtp://127.0.0.1:${port}`,
    inbox,
    state,
    lastTo,
    codeFor: (address: string) => /^(\d{6})\r?$/m.exec(lastTo(address))![1]!,
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

export type TestSmtp = Awaited<ReturnType<typeof testSmtp>>;
