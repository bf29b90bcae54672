import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface SmtpSink {
  url: string;
  messages: ReceivedMail[];
  /** While true, each message is refused with a temporary error. */
  isFailing: boolean;
  close(): Promise<void>;
}

export async function startSmtpSink(): Promise<SmtpSink> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom(_address, _session, callback) {
      callback(
        sink.isFailing ? Object.assign(new Error('Try again later'), { responseCode: 451 }) : null,
      );
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          sink.messages.push({ to: address, subject, text, html: html || '' });
        }
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-message resets its connection, which is no fault of the sink.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const sink: SmtpSink = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages: [],
    isFailing: false,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return sink;
}
