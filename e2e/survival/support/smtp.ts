import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

import { linkInMail } from "../../../server/src/testing/mail";
import { freePort } from "./ports";
import { afterTest } from "./processes";

/** A mail server that is down until it is started. It refuses `unknown@`, quoting the address as real ones do. */
export async function createMailServer() {
  const port = await freePort();
  const mails: string[] = [];
  let server: SMTPServer | undefined;

  const stop = () =>
    new Promise<void>((resolve) => (server ? server.close(resolve) : resolve())).then(
      () => (server = undefined),
    );
  afterTest(stop);

  function start() {
    server = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, done) =>
        done(address.startsWith("unknown@") ? new Error(`No user ${address}`) : null),
      onData: async (stream, _session, done) => {
        mails.push(await text(stream));
        done();
      },
    });
    return new Promise<void>((resolve) => server.listen(port, "127.0.0.1", resolve));
  }

  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "deals@school.example" },
    start,
    stop,
    mails,
    newestLink: () => linkInMail(mails.at(-1)),
  };
}
