import closeWithGrace from 'close-with-grace';
import { startBundler } from './bundler';
import { invite } from './desk/invite';
import { startDesk } from './desk/startDesk';
import { openDevBackend } from './devBackend';
import { readDevOptions } from './devOptions';
import { startPreviewServer } from './previewServer';
import { startMailbox } from './standIns/mailbox';
import { buildConsole } from './tools';

const running: { stop(): Promise<unknown> }[] = [];

const { close } = closeWithGrace({ delay: 5000, logger: false }, async () => {
  for (const part of running.reverse()) await part.stop();
});

try {
  const options = readDevOptions(process.env);
  const mailbox = await startMailbox();
  const [backend] = await Promise.all([
    openDevBackend(options, mailbox),
    options.inMemory || buildConsole(),
  ]);
  running.push(mailbox, { stop: () => backend.close() });
  running.push(await startPreviewServer(backend));
  running.push(await startDesk(options, backend, mailbox));
  if (options.withApp) running.push(await startBundler(options));

  // A database that holds another installation has no such user, and so no link.
  const link = await invite(backend, mailbox, 'tech').catch(() => options.previewUrl);
  const lines = [
    `Pindocket is running ${options.inMemory ? 'in memory' : `on the database ${options.database}`}. Ctrl-C stops it.`,
    `  Open the app  ${link}${options.withApp ? '' : ' (once a preview runs there)'}`,
    options.inMemory
      ? `  API           ${options.apiUrl}/api`
      : `  Console       ${options.apiUrl}`,
    `  Dev desk      http://localhost:${options.deskPort} (test logins, mailbox, QR labels)`,
    `  Mail catcher  ${mailbox.environment.SMTP_URL}`,
  ];
  console.log(`\n${lines.join('\n')}\n`);
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  console.error(code === 'EADDRINUSE' ? `${message}\nSet PORT to use other ports.` : message);
  process.once('exit', () => (process.exitCode = 1));
  close();
}
