import { SERVICE_DEADLINE_MS } from "../deadline";

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** What nodemailer connects with. */
export function smtpOptions(url: string, publicUrl: string | null) {
  const { username, hostname } = new URL(url);
  const ownHost = publicUrl ? new URL(publicUrl).hostname : "";
  return {
    url,
    // Otherwise the password goes in the clear when STARTTLS is not offered, or the offer is stripped on the way.
    ...(username && !LOOPBACK.test(hostname) && { requireTLS: true }),
    // In a container the default greeting is [127.0.0.1], which relays refuse. It must be a domain name.
    ...(/\.[a-z][^.]*$/.test(ownHost) && { name: ownHost }),
    connectionTimeout: SERVICE_DEADLINE_MS,
    greetingTimeout: SERVICE_DEADLINE_MS,
    socketTimeout: SERVICE_DEADLINE_MS,
  };
}
