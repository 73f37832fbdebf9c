import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

interface ReceivedMessage {
  subject: string;
  text: string;
}

interface SmtpReceiverOptions {
  /** The loopback port to bind; 0 selects a free one. */
  port: number;
  onMessage: (message: ReceivedMessage) => void;
}

interface SmtpReceiver {
  /** The value for the server's SMTP_URL setting. */
  url: string;
  port: number;
  stop: () => Promise<void>;
}

const CLOSE_TIMEOUT_MS = 100;

async function parseMessage(stream: Readable): Promise<ReceivedMessage> {
  const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { subject, text };
}

/** Starts an SMTP server that accepts every message, passes it to `onMessage` and relays none. */
export async function startSmtpReceiver({
  port,
  onMessage,
}: SmtpReceiverOptions): Promise<SmtpReceiver> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, _session, callback): void {
      parseMessage(stream)
        .then(onMessage)
        .then(() => callback(), callback);
    },
  });
  // Without a listener, a client that resets its connection would end the process.
  smtpServer.on('error', (error) => console.error(`SMTP receiver error: ${error.message}`));

  const tcpServer = smtpServer.listen(port, '127.0.0.1');
  await once(tcpServer, 'listening');
  const boundPort = (tcpServer.address() as AddressInfo).port;
  return {
    url: `smtp://127.0.0.1:${boundPort}`,
    port: boundPort,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
