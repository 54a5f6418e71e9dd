import { UserRow } from '../db/entities';
import { OperatorProblem } from '../settings';
import { runCommand } from './command';

const [verb, address, ...rest] = process.argv.slice(2);
if ((verb !== 'grant' && verb !== 'revoke') || !address || rest.length > 0) {
  console.error('Usage: npm run moderator -- grant|revoke EMAIL');
  process.exit(2);
}

await runCommand(async (db) => {
  const email = address.trim().toLowerCase();
  const role = verb === 'grant' ? 'moderator' : 'member';
  const { affected } = await db.update(UserRow, { email }, { role });
  if (!affected)
    throw new OperatorProblem(
      `No account uses ${email}. They have to sign up in the app first.`
    );
  console.log(`${email} is now a ${role}.`);
});
