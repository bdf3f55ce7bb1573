export type StatusLineOptions = {
  /** The absolute path of record-rate-limits.pl. */
  recorderPath: string;
  /** The scanned directory, where the recorder saves the limits. */
  directory: string;
  /** The user's present status-line command, or an empty string. */
  existingCommand: string;
};

function quoteShellArgument(text: string): string {
  return `'${text.replaceAll("'", "'\\''")}'`;
}

/** Returns the value for Claude Code's `statusLine.command` setting. */
function buildStatusLineCommand({
  recorderPath,
  directory,
  existingCommand,
}: StatusLineOptions): string {
  const commandArguments = [recorderPath, directory, existingCommand.trim()]
    .filter(argument => argument !== '')
    .map(quoteShellArgument);
  return ['/usr/bin/perl', ...commandArguments].join(' ');
}

/** Returns the entry that the user copies into Claude Code's settings.json. */
export function buildStatusLineSetting(options: StatusLineOptions): string {
  const setting = { type: 'command', command: buildStatusLineCommand(options) };
  return `"statusLine": ${JSON.stringify(setting, null, 2)}`;
}
