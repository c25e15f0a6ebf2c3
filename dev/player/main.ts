import { parsePlayerArguments, USAGE } from './parsePlayerArguments';
import { startPlayer } from './startPlayer';

async function runPlayer(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);

  const player = await startPlayer(parsePlayerArguments(args));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, player.stop);
  console.log(`${player.device.getName()} (${player.id}) is running at ${player.url}`);
}

runPlayer(process.argv.slice(2)).catch((error: Error) => {
  console.error(`${error.message}\nRun "npm run player -- --help" to list the options.`);
  process.exitCode = 1;
});
