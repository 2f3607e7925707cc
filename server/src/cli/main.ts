import { DATE_ORDERS, DECIMAL_MARKS } from '@pindocket/contract';
import { Option, program } from 'commander';
import { addAdministrator, invite } from './people';
import { apply } from './apply';
import { collectMapping, importRows } from './importRows';
import { describeFailure, onInstallation } from './run';

program
  .name('npm run admin --')
  .description('Administers the Pindocket installation at DATABASE_URL.')
  .showHelpAfterError();

program
  .command('add-admin')
  .description('make an administrator, who can then sign in to the console')
  .argument('<user>', 'a new user ID, or that of a user to promote')
  .option('--name <name>', 'the name that colleagues see')
  .option('--email <address>', 'where sign-in codes go')
  .option('--phone <number>', 'for codes by SMS, such as +447700900123')
  .action(onInstallation(addAdministrator));

program
  .command('apply')
  .description('apply a configuration file, such as server/starter.json')
  .argument(
    '<file>',
    'JSON with any of: name, timeZone, services, roles, users, qrRoutes, schedules, basemap, plans',
  )
  .action(onInstallation(apply));

program
  .command('invite')
  .description('send a user a code that registers a phone')
  .argument('<user>', 'the user ID')
  .option('--sms', 'prefer SMS to e-mail')
  .action(onInstallation(invite));

program
  .command('import')
  .description('create and update items from a CSV or XLSX file')
  .argument('<service>', "the service's ID")
  .argument('<file>')
  .option('--key <field>', 'update the item that has the same value in this field')
  .option(
    '--map <column=field>',
    'fill a field from a column; "column=" skips it (repeatable)',
    collectMapping,
  )
  .option('--clear-blanks', 'let a blank cell clear the stored value')
  .addOption(new Option('--dates <order>', 'for dates such as 03/04/2026').choices(DATE_ORDERS))
  .addOption(new Option('--decimal <mark>', 'for numbers such as 1,250').choices(DECIMAL_MARKS))
  .option('--sheet <name>', 'the sheet of a workbook to read')
  .option('--encoding <name>', 'the encoding of a CSV file, such as windows-1252')
  .option('--dry-run', 'show what would happen, and write nothing')
  .addHelpText(
    'after',
    '\nExits with 1 if nothing could be imported, and with 2 if some rows were refused.',
  )
  .action(onInstallation(importRows));

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
