import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { waitUntil } from '../waitUntil';

/** A real SMTP server on a loopback port, which keeps the messages that it accepts. */
export class TestSmtpServer {
  private readonly messages: { recipient: string | undefined; source: string }[] = [];
  private server: SMTPServer | null = null;
  private handleHeldMessage: ((acceptMessage: () => void) => void) | null = null;

  constructor(readonly port: number) {}

  async startListening(): Promise<void> {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream, { envelope }, sendReply) => {
        text(stream).then(
          (source) => this.receiveMessage(envelope.rcptTo[0]?.address, source, sendReply),
          sendReply,
        );
      },
    });
    server.on('error', (error: NodeJS.ErrnoException) => {
      // These are the errors of a sender that a test has killed.
      if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') throw error;
    });
    this.server = server;
    await new Promise<void>((resolve) => server.listen(this.port, '127.0.0.1', resolve));
  }

  async stopListening(): Promise<void> {
    const { server } = this;
    this.server = null;
    if (server) await new Promise<void>((resolve) => server.close(resolve));
  }

  /** Leaves the sender of the next message waiting. Resolves to the function that accepts it. */
  holdNextMessage(): Promise<() => void> {
    return new Promise((resolve) => (this.handleHeldMessage = resolve));
  }

  listMessages(recipient: string): string[] {
    return this.messages
      .filter((message) => message.recipient === recipient)
      .map((message) => message.source);
  }

  waitForMessage(recipient: string): Promise<string> {
    return waitUntil(() => this.listMessages(recipient)[0]);
  }

  private receiveMessage(recipient: string | undefined, data: string, sendReply: () => void): void {
    // Undoes the quoted-printable encoding of line breaks and equals signs.
    const source = data.replaceAll('=\r\n', '').replaceAll('=3D', '=');
    const acceptMessage = (): void => {
      this.messages.push({ recipient, source });
      sendReply();
    };
    if (this.handleHeldMessage) this.handleHeldMessage(acceptMessage);
    else acceptMessage();
    this.handleHeldMessage = null;
  }
}
