import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

const PASSWORD = "p@ss word";

/** A relay on loopback that takes mail only after STARTTLS and a password. It refuses `nobody@`. */
export async function startSmtpStandIn() {
  const inbox: { to: string[]; secure: boolean; user?: string; hostNameAppearsAs: string; raw: string }[] =
    [];
  /** While `onHang` is set, it is called in place of the answer to a recipient. */
  const faults: { isDown?: boolean; onHang?: () => void } = {};
  const smtp = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => done(faults.isDown ? new Error("Closed for repairs") : null),
    onAuth: ({ username, password }, _session, done) =>
      done(password === PASSWORD ? null : new Error("Wrong password"), { user: username }),
    onRcptTo: ({ address }, _session, done) =>
      faults.onHang
        ? faults.onHang()
        : done(address.startsWith("nobody") ? new Error(`No ${address} here`) : null),
    async onData(stream, { envelope, secure, user, hostNameAppearsAs }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.push({ to, secure, user, hostNameAppearsAs, raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const { port } = smtp.server.address() as AddressInfo;
  return {
    settings: {
      // The stand-in signs its own certificate.
      SMTP_URL: `smtp://deals:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}?tls.rejectUnauthorized=false`,
      MAIL_FROM: "Deals <deals@school.example>",
    },
    inbox,
    faults,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type SmtpStandIn = Awaited<ReturnType<typeof startSmtpStandIn>>;
