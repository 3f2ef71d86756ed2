import { runReplayCommand } from './runReplayCommand';

// npm runs scripts in the repository root, and sets INIT_CWD to the caller's directory.
process.chdir(process.env.INIT_CWD ?? '.');

void runReplayCommand(process.argv.slice(2), console).then((exitStatus) => {
  process.exitCode = exitStatus;
});
