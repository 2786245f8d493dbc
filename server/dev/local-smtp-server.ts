import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Outbox } from './outbox.js';

interface LocalSmtpServer {
  url: string;
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It adds every mail to `outbox`. */
export async function startLocalSmtpServer(outbox: Outbox): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledge): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          outbox.addMessage({
            channel: 'email',
            recipient: address,
            title: subject,
            body: text.trim(),
          });
        }
        acknowledge();
      }, acknowledge);
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
