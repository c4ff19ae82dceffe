import {ROLES, STAFF} from '@vanside/contract';
import {Argument, Command, Option} from 'commander';
import {
  addStaff,
  changePerson,
  createFleet,
  deletePersonAccount,
  printFleets,
  switchCameras,
} from './actions';
import {parseName, parsePhone, parseTimezone} from './arguments';

const program = new Command('npm run fleet --').description("The operator's commands.");

program
  .command('create')
  .description('create a fleet and its first dispatcher')
  .requiredOption('--name <name>', "the fleet's name", parseName)
  .requiredOption('--timezone <zone>', 'such as America/Los_Angeles', parseTimezone)
  .requiredOption('--dispatcher-name <name>', "the dispatcher's name", parseName)
  .requiredOption('--dispatcher-phone <phone>', 'the number they will sign in with', parsePhone)
  .option('--camera', 'the fleet has in-cab cameras', false)
  .action(createFleet);

program.command('list').description('list the fleets').action(printFleets);

program
  .command('add-staff')
  .description('add a dispatcher or an HR person')
  .requiredOption('--fleet <id or name>')
  .requiredOption('--name <name>', 'their name', parseName)
  .requiredOption('--phone <phone>', 'the number they will sign in with', parsePhone)
  .addOption(new Option('--role <role>').choices(STAFF).makeOptionMandatory())
  .action(addStaff);

program
  .command('change-person')
  .description("change anyone's number, role or status, which signs them out")
  .requiredOption('--phone <phone>', 'their current number', parsePhone)
  .option('--new-phone <phone>', 'their new number', parsePhone)
  .addOption(new Option('--role <role>').choices(ROLES))
  .addOption(new Option('--status <status>').choices(['active', 'inactive']))
  .action(changePerson);

program
  .command('cameras')
  .description("switch a fleet's camera integration")
  .addArgument(new Argument('<state>').choices(['on', 'off']))
  .requiredOption('--fleet <id or name>')
  .action(switchCameras);

program
  .command('delete-account')
  .description('delete the account of someone who can no longer sign in; needs SECRET too')
  .requiredOption('--fleet <id or name>')
  .requiredOption('--person <name or phone>', 'their full name, or their number as +12065550142')
  .addOption(new Option('--confirm <word>').choices(['DELETE']).makeOptionMandatory())
  .action(deletePersonAccount);

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // A refused connection is an AggregateError, which has a code and an empty message.
  console.error(error.message || error.code);
  process.exitCode = 1;
});
