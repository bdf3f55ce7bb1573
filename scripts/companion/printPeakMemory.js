// Preloaded with `node --require`. Prints the peak resident set size, in KiB, to standard error.
process.on('exit', () => {
  process.stderr.write(String(process.resourceUsage().maxRSS));
});
